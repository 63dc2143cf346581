import type { EventSummary } from '../../../domain/schemas/event';
import type { AccountServices } from '../auth/account-services';
import { EventView } from '../cache/event-view';
import { Scanner } from './scanner';

/** The services of the open event, together with those of the account. */
export interface EventServices extends AccountServices {
  eventView: EventView;
  scanner: Scanner;
  closeEvent(): void;
}

/** Opens the event from its cache at once, and starts to download what is missing. */
export function openEvent(
  accountServices: AccountServices,
  summary: EventSummary,
): EventServices {
  const { caches, syncEngine, conflictNotifier } = accountServices;
  const cache = caches.getCache(summary.id);
  const eventView = new EventView({ ...accountServices, cache, summary });
  const scanner = new Scanner({ ...accountServices, eventView });
  conflictNotifier.setScanner(scanner);
  syncEngine.startDownload(cache);

  function closeEvent() {
    // A screen can unmount after the next one has opened its event.
    if (conflictNotifier.getScanner() === scanner) {
      syncEngine.stopDownload();
      conflictNotifier.setScanner(null);
    }
    eventView.closeView();
  }

  return { ...accountServices, eventView, scanner, closeEvent };
}
