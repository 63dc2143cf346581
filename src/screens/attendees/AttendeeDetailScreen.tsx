import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { InitialsAvatar } from '../../components/images/InitialsAvatar';
import { EventScreen } from '../../components/layout/EventScreen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { Section } from '../../components/layout/Section';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { Typography } from '../../components/texts/Typography';
import { PencilIcon, UserXIcon } from '../../constants/icons';
import { useViewedSession } from '../../hooks/use-active-session';
import {
  useEvent,
  useEventView,
  usePermission,
} from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../themes/theme';
import { AttendeeActions } from './AttendeeActions';
import { AttendeeFields } from './AttendeeFields';
import { CheckInHistory } from './CheckInHistory';
import { OrderSection } from './OrderSection';
import { TicketStatusChip } from './TicketStatusChip';

export function AttendeeDetailScreen({
  navigation,
  route,
}: ScreenProps<'AttendeeDetail'>) {
  const { t } = useTranslation();
  const { sessions } = useEvent();
  const session = useViewedSession(route.params.sessionId);
  const ticket = useEventView(view => view.getTicket(route.params.codeHash));
  const isDownloaded = useEventView(view => view.getCacheMetadata().isComplete);
  const canEdit = usePermission('manageAttendees');

  if (!ticket) {
    return (
      <EventScreen title={t('attendee.title')}>
        {isDownloaded ? (
          <EmptyState
            Icon={UserXIcon}
            title={t('attendee.deletedTitle')}
            message={t('attendee.deletedMessage')}
          />
        ) : (
          <LoadingState text={t('sync.downloading')} />
        )}
      </EventScreen>
    );
  }
  const editButton = canEdit && (
    <IconButton
      Icon={PencilIcon}
      label={t('attendeeEditor.editTitle')}
      onPress={() => navigation.navigate('AttendeeEditor', { ticket })}
    />
  );
  return (
    <EventScreen
      title={t('attendee.title')}
      viewedSession={session}
      headerAction={editButton}
    >
      <ScrollView {...SCROLL_PROPS}>
        <View style={styles.identity}>
          <InitialsAvatar name={ticket.attendee.name} isLarge />
          <View style={styles.name}>
            <Typography variant="title" role="heading">
              {ticket.attendee.name}
            </Typography>
            <TicketStatusChip ticket={ticket} session={session} />
          </View>
        </View>
        <AttendeeActions ticket={ticket} session={session} />
        <AttendeeFields ticket={ticket} />
        <Section title={t('tabs.Sessions')}>
          <RowGroup>
            {sessions.map(listedSession => (
              <RowContent key={listedSession.id} title={listedSession.name}>
                <TicketStatusChip ticket={ticket} session={listedSession} />
              </RowContent>
            ))}
          </RowGroup>
        </Section>
        <CheckInHistory records={ticket.checkIns} />
        <OrderSection ticket={ticket} session={session} />
      </ScrollView>
    </EventScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  name: { flex: 1, gap: SPACING.xs },
});
