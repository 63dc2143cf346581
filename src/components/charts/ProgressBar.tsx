import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/use-colors';
import { RADII } from '../../themes/theme';
import { getPercentage } from './get-percentage';

interface ProgressBarProps {
  count: number;
  totalCount: number;
}

export function ProgressBar({ count, totalCount }: ProgressBarProps) {
  const colors = useColors();
  const percentage = getPercentage(count, totalCount);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors.accentText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
