import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePrintOnCheckIn } from '../../hooks/use-printer';
import { useAdapters, useEventServices } from '../../hooks/use-services';
import type { FeedbackKind } from '../../platform/feedback';
import { useStoreSelector } from '../../redux/hooks';
import type { ScanResult } from '../../services/check-in/scan-ticket';
import { useResultDescription } from './use-result-description';

/** Only a stored record feels and sounds like success. */
const FEEDBACK_KINDS = {
  valid: 'valid',
  checked_out: 'valid',
  duplicate: 'duplicate',
  not_checked_in: 'duplicate',
  downloading: 'duplicate',
  invalid: 'invalid',
  storage_error: 'invalid',
} satisfies Record<string, FeedbackKind>;

/** Vibrates, sounds, announces and prints for each scan result, and opens a ticket that was looked up. */
export function useScanFeedback(): void {
  const navigation = useNavigation();
  const { scanner } = useEventServices();
  const { vibrator, soundPlayer } = useAdapters();
  const isSoundEnabled = useStoreSelector(
    state => state.settings.isSoundEnabled,
  );
  const describeResult = useResultDescription();
  const printOnCheckIn = usePrintOnCheckIn();

  const handleResult = useEffectEvent((result: ScanResult) => {
    if (result.status === 'found') {
      navigation.navigate('AttendeeDetail', {
        codeHash: result.ticket.codeHash,
      });
      return;
    }
    vibrator.playVibration(FEEDBACK_KINDS[result.status]);
    if (isSoundEnabled) {
      soundPlayer.playSound(FEEDBACK_KINDS[result.status]);
    }
    const { title, subtitle, attendeeName, ticketTypeName, detail } =
      describeResult(result);
    AccessibilityInfo.announceForAccessibility(
      [title, subtitle, attendeeName, ticketTypeName, detail]
        .filter(Boolean)
        .join('. '),
    );
    if (result.status === 'valid') {
      printOnCheckIn(result.ticket);
    }
  });

  useEffect(() => {
    const forwardResult = (result: ScanResult) => handleResult(result);
    scanner.on('resultShown', forwardResult);
    return () => {
      scanner.off('resultShown', forwardResult);
    };
  }, [scanner]);
}
