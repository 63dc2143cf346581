import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { FILLS, RADII, SPACING, type Fill } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  selectedFill?: Fill;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  selectedFill = FILLS.green,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.group, { backgroundColor: colors.input }]}
    >
      {options.map(option => {
        const fill = option.value === value ? selectedFill : undefined;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: fill?.background }]}
          >
            <Typography
              variant="label"
              color={fill?.text}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADII.pill },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
