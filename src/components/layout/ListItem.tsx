import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/theme';

/** Spaces one item of a FlatList from the previous one. */
export function ListItem({ children }: PropsWithChildren) {
  return <View style={styles.item}>{children}</View>;
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.sm },
});
