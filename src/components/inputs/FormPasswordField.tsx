import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EyeIcon, EyeOffIcon, LockIcon } from '../../constants/icons';
import { IconButton } from '../buttons/IconButton';
import { FormTextField, type FormFieldProps } from './FormTextField';
import type { TextFieldProps } from './TextField';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & Omit<TextFieldProps, 'Icon'>,
) {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);
  return (
    <FormTextField
      Icon={LockIcon}
      autoCapitalize="none"
      secureTextEntry={isMasked}
      trailing={
        <IconButton
          Icon={isMasked ? EyeIcon : EyeOffIcon}
          label={t(isMasked ? 'common.showPassword' : 'common.hidePassword')}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...props}
    />
  );
}
