import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII, SPACING } from '../../themes/theme';

/** Replaces the library's handle and background, whose screen reader labels are English only. */
export function SheetHandle() {
  const colors = useColors();
  return (
    <View style={[styles.handle, { backgroundColor: colors.card }]}>
      <View
        style={[styles.indicator, { backgroundColor: colors.secondaryText }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    padding: SPACING.md,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  indicator: { width: 36, height: 4, borderRadius: RADII.pill },
});
