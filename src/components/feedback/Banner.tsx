import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { SPACING, type Fill } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';

interface BannerProps {
  Icon: IconComponent;
  text: string;
  fill: Fill;
  action?: { label: string; onPress(): void };
}

/** A full-width message below the header. With an action, the whole banner is the button. */
export function Banner({ Icon, text, fill, action }: BannerProps) {
  const style = [styles.banner, { backgroundColor: fill.background }];
  const textProps = {
    variant: 'label',
    color: fill.text,
    maxFontSizeMultiplier: 1.4,
  } as const;
  const content = (
    <>
      <Icon size={18} color={fill.text} />
      <Typography {...textProps} numberOfLines={3} style={styles.text}>
        {text}
      </Typography>
    </>
  );
  if (!action) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable onPress={action.onPress} style={style}>
      {content}
      <Typography {...textProps} style={styles.actionLabel}>
        {action.label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
