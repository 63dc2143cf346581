import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';

interface InputBoxProps extends PropsWithChildren {
  Icon: IconComponent;
  hasError?: boolean;
  isFocused?: boolean;
}

/** The filled box of an input, with its leading icon. */
export function InputBox({
  Icon,
  hasError,
  isFocused,
  children,
}: InputBoxProps) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accentText : colors.track;
  const borderColor = hasError ? colors.errorText : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.input, borderColor }]}>
      <Icon size={20} color={colors.secondaryText} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingStart: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
});
