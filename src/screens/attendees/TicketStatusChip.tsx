import { useTranslation } from 'react-i18next';
import { findActiveCheckIn } from '../../../domain/check-in-state';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { Session } from '../../../domain/schemas/event';
import { verifyTicket } from '../../../domain/verify-ticket';
import { Chip } from '../../components/feedback/Chip';
import { FILLS } from '../../themes/theme';

interface TicketStatusChipProps {
  ticket: TicketRecord;
  session: Session | undefined;
}

export function TicketStatusChip({ ticket, session }: TicketStatusChipProps) {
  const { t } = useTranslation();
  if (ticket.status === 'cancelled') {
    return <Chip label={t('ticketStatus.cancelled')} fill={FILLS.red} />;
  }
  if (!session) {
    return null;
  }
  if (findActiveCheckIn(ticket.checkIns, session.id)) {
    return <Chip label={t('ticketStatus.checkedIn')} fill={FILLS.green} />;
  }
  const isValid = verifyTicket(ticket, session).status === 'valid';
  return (
    <Chip
      label={t(isValid ? 'ticketStatus.notCheckedIn' : 'ticketStatus.notValid')}
    />
  );
}
