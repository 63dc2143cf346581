import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MailIcon } from '../../constants/icons';
import { FormTextField, type FormFieldProps } from './FormTextField';
import type { TextFieldProps } from './TextField';

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'Icon'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      Icon={MailIcon}
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      {...props}
    />
  );
}
