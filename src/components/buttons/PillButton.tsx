import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { FILLS, RADII, SPACING, type Fill } from '../../themes/theme';
import { Typography } from '../texts/Typography';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

interface PillButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  Icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function PillButton({
  label,
  variant = 'primary',
  Icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...touchableProps
}: PillButtonProps) {
  const colors = useColors();
  const fills: Record<ButtonVariant, Fill> = {
    primary: FILLS.green,
    secondary: { background: colors.track, text: colors.text },
    danger: FILLS.red,
    text: { background: 'transparent', text: colors.accentText },
    dangerText: { background: 'transparent', text: colors.errorText },
  };
  const fill = fills[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: fill.background }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={fill.text} />}
      {Icon && !isLoading && <Icon size={20} color={fill.text} />}
      <Typography
        variant={isCompact ? 'label' : 'strong'}
        color={fill.text}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
