import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icons';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { Typography } from '../texts/Typography';

interface EmptyStateProps extends PropsWithChildren {
  Icon: IconComponent;
  title: string;
  message: string;
}

/** Explains why there is no content. Its children are the actions to take next. */
export function EmptyState({
  Icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.card }]}>
        <Icon size={32} color={colors.accentText} />
      </View>
      <Typography variant="heading" role="heading" isCentered>
        {title}
      </Typography>
      <Typography tone="secondaryText" isCentered style={styles.message}>
        {message}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  icon: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADII.pill,
  },
  message: { marginBottom: SPACING.md },
});
