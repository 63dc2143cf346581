import { StyleSheet, View } from 'react-native';
import type { AttendanceCounts } from '../../../domain/schemas/event';
import { SPACING } from '../../themes/theme';
import { CountText } from '../texts/CountText';
import { ProgressBar } from './ProgressBar';

interface AttendanceBarProps {
  counts: AttendanceCounts;
}

export function AttendanceBar({ counts }: AttendanceBarProps) {
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          count={counts.checkedInCount}
          totalCount={counts.expectedCount}
        />
      </View>
      <CountText counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.md,
  },
  bar: { flex: 1 },
});
