import { useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { ArrivalBucket } from '../../../domain/schemas/dashboard';
import { ArrivalHourBars } from './ArrivalHourBars';
import { groupArrivalsByHour, type ArrivalHour } from './group-arrivals';

const MIN_HOUR_WIDTH = 98;
/** Fits a four-digit label above each bar. */
const WIDE_HOUR_WIDTH = 132;

interface ArrivalsChartProps {
  arrivals: ArrivalBucket[];
  timeZone: string;
}

/** Bars keep their width for any event length. The chart scrolls, and starts at the latest hour. */
export function ArrivalsChart({ arrivals, timeZone }: ArrivalsChartProps) {
  const listRef = useRef<FlatList<ArrivalHour>>(null);
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(...arrivals.map(bucket => bucket.arrivalCount));
  const hourWidth =
    Math.max(fontScale, 1) *
    (maxCount < 1000 ? MIN_HOUR_WIDTH : WIDE_HOUR_WIDTH);
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={groupArrivalsByHour(arrivals, timeZone)}
      keyExtractor={hour => String(hour.startMs)}
      getItemLayout={(_data, index) => ({
        index,
        length: hourWidth,
        offset: index * hourWidth,
      })}
      onContentSizeChange={offset =>
        listRef.current?.scrollToOffset({ offset, animated: false })
      }
      renderItem={({ item }) => (
        <ArrivalHourBars
          hour={item}
          maxCount={maxCount}
          timeZone={timeZone}
          width={hourWidth}
        />
      )}
    />
  );
}
