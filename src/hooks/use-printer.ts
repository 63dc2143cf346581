import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type { Badge } from '../platform/badge-printer';
import { useStoreSelector } from '../redux/hooks';
import { buildBadge } from '../services/printing/build-badge';
import { useEvent, usePermission } from './use-event-view';
import { useAdapters } from './use-services';
import { useToast } from './use-toast';

/** Detects the printer only if isPermitted, because detection can prompt for a permission. */
export function usePrinter(isPermitted: boolean) {
  const { t } = useTranslation();
  const { badgePrinter } = useAdapters();
  const showToast = useToast();
  const [isSupported, setIsSupported] = useState(false);

  useEffect(() => {
    if (isPermitted) {
      badgePrinter.isSupported().then(setIsSupported);
    }
  }, [badgePrinter, isPermitted]);

  const printBadge = useCallback(
    async (badge: Badge) => {
      const result = await badgePrinter.printBadge(badge);
      if (result !== 'printed') {
        showToast(t(`printer.faults.${result}`));
      }
    },
    [badgePrinter, showToast, t],
  );

  return { hasPrinter: isPermitted && isSupported, printBadge };
}

/** Returns a function that starts to print a ticket's badge if "Print on check-in" applies. */
export function usePrintOnCheckIn(): (ticket: TicketRecord) => void {
  const event = useEvent();
  const isEnabled = useStoreSelector(
    ({ settings }) =>
      settings.isPrinterEnabled && settings.isPrintOnCheckInEnabled,
  );
  const { hasPrinter, printBadge } = usePrinter(
    usePermission('printBadge') && isEnabled,
  );

  return useCallback(
    ticket => {
      const badge = hasPrinter && buildBadge(event, ticket);
      if (badge) {
        printBadge(badge);
      }
    },
    [event, hasPrinter, printBadge],
  );
}
