import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordManualAction,
  type CheckInCommand,
} from '../services/check-in/check-in-service';
import { usePrintOnCheckIn } from './use-printer';
import { useAdapters, useEventServices } from './use-services';
import { useToast } from './use-toast';

export type RunManualAction = (command: Omit<CheckInCommand, 'source'>) => void;

/** Returns a function that checks one ticket in or out, and tells the user the outcome. */
export function useManualAction(): RunManualAction {
  const { t } = useTranslation();
  const { vibrator } = useAdapters();
  const services = useEventServices();
  const printOnCheckIn = usePrintOnCheckIn();
  const showToast = useToast();

  return useCallback(
    command => {
      const { ticket, action } = command;
      const { name } = ticket.attendee;
      try {
        const skipReason = recordManualAction(services, command);
        if (skipReason) {
          return showToast(`${name}: ${t(`skipReasons.${skipReason}`)}`);
        }
      } catch {
        return showToast(t('scanner.storageErrorHelp'));
      }
      showToast(t(`attendee.actionDone.${action}`, { name }));
      vibrator.playVibration('valid');
      if (action === 'in') {
        printOnCheckIn(ticket);
      }
    },
    [printOnCheckIn, services, showToast, t, vibrator],
  );
}
