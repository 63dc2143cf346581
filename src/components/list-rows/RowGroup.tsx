import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII } from '../../themes/theme';

/** A card of rows with a separator between them. */
export function RowGroup({ children, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.group, { backgroundColor: colors.card }]}
      {...viewProps}
    >
      <View style={styles.rows}>
        {Children.map(
          children,
          row =>
            row && (
              <View style={[styles.row, { borderColor: colors.track }]}>
                {row}
              </View>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card, overflow: 'hidden' },
  // Clips the separator above the first row.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1 },
});
