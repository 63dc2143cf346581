import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/use-colors';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { Typography } from '../texts/Typography';
import { BUCKETS_PER_HOUR, type ArrivalHour } from './group-arrivals';

const PLOT_HEIGHT = 128;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const BAR_MARGIN = 2;

interface ArrivalHourBarsProps {
  hour: ArrivalHour;
  maxCount: number;
  timeZone: string;
  width: number;
}

export function ArrivalHourBars({
  hour,
  maxCount,
  timeZone,
  width,
}: ArrivalHourBarsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatClockTime, formatDate, formatTime } =
    useTimeFormatter(timeZone);
  const startsAt = new Date(hour.startMs).toISOString();
  const slotWidth = width / BUCKETS_PER_HOUR;
  const bars = hour.arrivalCounts
    .map((count, index) => ({
      count,
      left: index * slotWidth,
      height: Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
    }))
    .filter(({ count }) => count > 0);

  return (
    <View
      accessible
      aria-label={t('dashboard.hourLabel', {
        time: formatTime(startsAt),
        counts: hour.arrivalCounts.join(', '),
      })}
      style={{ width }}
    >
      <View>
        <Svg width={width} height={PLOT_HEIGHT}>
          {hour.isAfterGap && (
            <Line
              x1={1}
              x2={1}
              y2={PLOT_HEIGHT}
              stroke={colors.secondaryText}
              strokeDasharray={[3, 4]}
            />
          )}
          <Line
            x2={width}
            y1={PLOT_HEIGHT}
            y2={PLOT_HEIGHT}
            stroke={colors.secondaryText}
          />
          {bars.map(({ left, height }) => (
            <Rect
              key={left}
              x={left + BAR_MARGIN}
              y={PLOT_HEIGHT - height}
              width={slotWidth - 2 * BAR_MARGIN}
              height={height}
              rx={2}
              fill={colors.accentText}
            />
          ))}
        </Svg>
        {bars.map(({ count, left, height }) => (
          <Typography
            key={left}
            variant="small"
            isCentered
            style={[styles.count, { left, bottom: height, width: slotWidth }]}
          >
            {count}
          </Typography>
        ))}
      </View>
      <Typography variant="small" style={styles.time}>
        {formatClockTime(startsAt)}
      </Typography>
      <Typography variant="small" tone="secondaryText">
        {formatDate(startsAt)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute' },
  time: { marginTop: 4 },
});
