import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../themes/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox } from './InputBox';

export interface TextFieldProps
  extends Omit<TextInputProps, 'onFocus' | 'onBlur'>, FieldFrameProps {
  Icon: IconComponent;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  /** Makes the return key a Next key that keeps the keyboard open. */
  onNext?(): void;
}

export function TextField({
  Icon,
  label,
  helpText,
  errorText,
  trailing,
  onNext,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: TextInputProps | undefined = onNext && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };
  return (
    <FieldFrame label={label} helpText={helpText} errorText={errorText}>
      <InputBox Icon={Icon} hasError={Boolean(errorText)} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          accessibilityHint={errorText}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...nextKeyProps}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    fontSize: 16,
  },
});
