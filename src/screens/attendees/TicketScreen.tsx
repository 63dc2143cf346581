import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { findTicketType } from '../../../domain/event-lookup';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { ShareButton } from '../../components/buttons/ShareButton';
import { QrCard } from '../../components/images/QrCard';
import { EventScreen } from '../../components/layout/EventScreen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { useEvent } from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const { ticket } = route.params;
  const { attendee, qrPayload, ticketUrl } = ticket;
  return (
    <EventScreen title={t('ticket.title')}>
      <ScrollView {...SCROLL_PROPS}>
        <QrCard
          payload={qrPayload}
          title={attendee.name}
          subtitle={findTicketType(event, ticket)?.name ?? ''}
          caption={event.name}
        />
        <ShareButton
          label={t('ticket.share')}
          text={t('ticket.shareText', {
            name: attendee.name,
            eventName: event.name,
            ticketUrl,
          })}
        />
        <ButtonRow>
          <PillButton
            variant="secondary"
            label={t('ticket.addAnother')}
            onPress={() => navigation.replace('AttendeeEditor', {})}
          />
          <PillButton
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </ButtonRow>
      </ScrollView>
    </EventScreen>
  );
}
