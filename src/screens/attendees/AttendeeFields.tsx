import { useTranslation } from 'react-i18next';
import { findTicketType } from '../../../domain/event-lookup';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import {
  BanknoteIcon,
  HashIcon,
  MailIcon,
  PhoneIcon,
  TicketIcon,
} from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { formatMoney } from '../../i18n/format-money';

interface AttendeeFieldsProps {
  ticket: TicketRecord;
}

export function AttendeeFields({ ticket }: AttendeeFieldsProps) {
  const { t } = useTranslation();
  const ticketType = findTicketType(useEvent(), ticket);
  const { email, phone, orderRef, orderAmountMinor } = ticket.attendee;
  return (
    <RowGroup>
      {ticketType && (
        <RowContent
          Icon={TicketIcon}
          title={ticketType.name}
          subtitle={t('fields.ticketType')}
        />
      )}
      <RowContent
        Icon={HashIcon}
        title={orderRef}
        subtitle={t('fields.orderRef')}
      />
      {ticketType && orderAmountMinor !== undefined && (
        <RowContent
          Icon={BanknoteIcon}
          title={formatMoney(t, orderAmountMinor, ticketType.currency)}
          subtitle={t('attendee.amount')}
        />
      )}
      {email !== null && (
        <RowContent
          Icon={MailIcon}
          title={email}
          subtitle={t('fields.email')}
        />
      )}
      {phone !== null && (
        <RowContent
          Icon={PhoneIcon}
          title={phone}
          subtitle={t('fields.phone')}
        />
      )}
    </RowGroup>
  );
}
