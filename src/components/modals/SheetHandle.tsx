import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';

/** Replaces the library's handle, whose screen reader label is English only. */
export function SheetHandle() {
  const colors = useColors();
  return (
    <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: SPACING.md,
    borderRadius: RADII.pill,
  },
});
