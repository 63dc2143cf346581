import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { AttendanceCounts } from '../../../domain/schemas/event';
import { useColors } from '../../hooks/use-colors';
import { Typography } from '../texts/Typography';
import { getPercentage } from './get-percentage';

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  counts: AttendanceCounts;
  isLarge?: boolean;
}

export function ProgressRing({ counts, isLarge }: ProgressRingProps) {
  const colors = useColors();
  const percentage = getPercentage(counts.checkedInCount, counts.expectedCount);
  const size = isLarge ? 104 : 52;
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...RING} stroke={colors.track} />
        <Circle
          {...RING}
          stroke={colors.accentText}
          strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Typography
          variant={isLarge ? 'title' : 'small'}
          allowFontScaling={false}
        >
          {percentage}%
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
