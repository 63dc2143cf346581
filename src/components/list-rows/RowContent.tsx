import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  Icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** The layout of a row. By itself it is a row that cannot be pressed. */
export function RowContent({
  title,
  subtitle,
  Icon,
  leading,
  trailing,
  children,
}: RowContentProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {Icon && <Icon size={22} color={colors.secondaryText} />}
      {leading}
      <View style={styles.texts}>
        <Typography style={styles.title}>{title}</Typography>
        {subtitle ? (
          <Typography variant="caption">{subtitle}</Typography>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { fontWeight: '500' },
  texts: { flex: 1, gap: 2 },
});
