import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { Session } from '../../../domain/schemas/event';
import { PillButton } from '../../components/buttons/PillButton';
import { Section } from '../../components/layout/Section';
import { useEventView, usePermission } from '../../hooks/use-event-view';
import { useManualAction } from '../../hooks/use-manual-action';
import { AttendeeRow } from './AttendeeRow';
import { BulkActionDialog } from './BulkActionDialog';

const PAGE_SIZE = 20;

interface OrderSectionProps {
  ticket: TicketRecord;
  session: Session | undefined;
}

/** Lists the other tickets that share the ticket's order reference. */
export function OrderSection({ ticket, session }: OrderSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runManualAction = useManualAction();
  const canRunBulkAction = usePermission('runBulkAction');
  const [isConfirming, setIsConfirming] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { orderRef } = ticket.attendee;
  const orderTickets = useEventView(
    useCallback(view => view.getOrderTickets(orderRef), [orderRef]),
  );
  const codeHashes = orderTickets.map(({ codeHash }) => codeHash);
  const otherCodeHashes = codeHashes.filter(
    codeHash => codeHash !== ticket.codeHash,
  );

  function openDetail(codeHash: string) {
    navigation.dispatch(
      StackActions.push('AttendeeDetail', { codeHash, sessionId: session?.id }),
    );
  }

  if (otherCodeHashes.length === 0) {
    return null;
  }
  return (
    <Section title={t('attendee.restOfOrder')}>
      {session && canRunBulkAction && (
        <PillButton
          variant="secondary"
          label={t('attendee.checkInOrder')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {otherCodeHashes.slice(0, visibleCount).map(codeHash => (
        <AttendeeRow
          key={codeHash}
          codeHash={codeHash}
          session={session}
          onPress={openDetail}
          onCheckIn={runManualAction}
        />
      ))}
      {otherCodeHashes.length > visibleCount && (
        <PillButton
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {session && isConfirming && (
        <BulkActionDialog
          command={{ action: 'in', session, codeHashes }}
          onCancel={() => setIsConfirming(false)}
          onDone={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
