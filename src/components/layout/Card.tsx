import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
}

export function Card({ onPress, children }: CardProps) {
  const style = [styles.card, { backgroundColor: useColors().card }];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
});
