import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '../../../domain/schemas/event';
import { AttendanceBar } from '../../components/charts/AttendanceBar';
import { Chip } from '../../components/feedback/Chip';
import { Card } from '../../components/layout/Card';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { CalendarDaysIcon, MapPinIcon } from '../../constants/icons';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { FILLS, SPACING } from '../../themes/theme';

interface EventCardProps {
  event: EventSummary;
}

export const EventCard = memo(function EventCardContent({
  event,
}: EventCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRange } = useTimeFormatter(event.timezone);
  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <View style={styles.heading}>
        <Typography variant="heading" style={styles.name}>
          {event.name}
        </Typography>
        <Chip
          label={t(`events.statuses.${event.status}`)}
          fill={event.status === 'live' ? FILLS.green : undefined}
        />
      </View>
      <IconText Icon={CalendarDaysIcon} text={formatRange(event)} />
      {event.venue !== '' && <IconText Icon={MapPinIcon} text={event.venue} />}
      <AttendanceBar counts={event.counts} />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
});
