import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { CheckInAction } from '../../../domain/schemas/check-in';
import type { Session } from '../../../domain/schemas/event';
import { getSkipReason } from '../../../domain/verify-ticket';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import {
  LogInIcon,
  LogOutIcon,
  PrinterIcon,
  QrCodeIcon,
} from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEvent, usePermission } from '../../hooks/use-event-view';
import { useManualAction } from '../../hooks/use-manual-action';
import { usePrinter } from '../../hooks/use-printer';
import { useAccountServices } from '../../hooks/use-services';
import { useStoreSelector } from '../../redux/hooks';
import { buildBadge } from '../../services/printing/build-badge';

interface AttendeeActionsProps {
  ticket: TicketRecord;
  session: Session | undefined;
}

/** Check in and check out keep their positions, so a double tap cannot undo itself. */
export function AttendeeActions({ ticket, session }: AttendeeActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const { attendeeApi } = useAccountServices();
  const runManualAction = useManualAction();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const canCheckOut = usePermission('checkOut');
  const canShareTicket = usePermission('issueTickets');
  const isPrinterEnabled = useStoreSelector(
    state => state.settings.isPrinterEnabled,
  );
  const { hasPrinter, printBadge } = usePrinter(
    usePermission('printBadge') && isPrinterEnabled,
  );
  const isActive = ticket.status === 'active';
  const badge = isActive && hasPrinter && buildBadge(event, ticket);

  function getActionProps(action: CheckInAction) {
    return {
      label: t(`attendee.actions.${action}`),
      disabled: !session || getSkipReason(action, ticket, session) !== null,
      onPress: () => session && runManualAction({ ticket, session, action }),
    };
  }

  async function showTicket() {
    const issuedTicket = await attendeeApi.getAttendee(
      event.id,
      ticket.attendee.id,
    );
    if (navigation.isFocused()) {
      navigation.navigate('Ticket', { ticket: issuedTicket });
    }
  }

  return (
    <>
      <ButtonRow>
        <PillButton Icon={LogInIcon} {...getActionProps('in')} />
        {canCheckOut && (
          <PillButton
            variant="secondary"
            Icon={LogOutIcon}
            {...getActionProps('out')}
          />
        )}
        {badge && (
          <PillButton
            variant="secondary"
            Icon={PrinterIcon}
            label={t('printer.printBadge')}
            onPress={() => {
              printBadge(badge);
              navigation.navigate('Badge', { badge });
            }}
          />
        )}
        {isActive && canShareTicket && (
          <PillButton
            variant="secondary"
            Icon={QrCodeIcon}
            label={t('ticket.show')}
            isLoading={isRunning}
            onPress={() => runAction(showTicket)}
          />
        )}
      </ButtonRow>
      <FailureNotice failureCode={failureCode} />
    </>
  );
}
