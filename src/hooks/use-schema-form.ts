import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') {
    return t('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.tooShort', { length: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { length: issue.maximum });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  return t('validation.invalid');
}

/** Creates a form that `schema` validates, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => translateIssue(t, issue) }),
  });
}
