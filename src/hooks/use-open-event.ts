import { useEffect, useState } from 'react';
import { useAppStore } from '../redux/hooks';
import { selectEventSummary } from '../redux/slices/account-slice';
import { openEvent, type EventServices } from '../services/check-in/open-event';
import { useAccountServices } from './use-services';

/** Opens the event while the calling component is mounted. */
export function useOpenEvent(eventId: string): EventServices | null {
  const store = useAppStore();
  const accountServices = useAccountServices();
  const [eventServices, setEventServices] = useState<EventServices | null>(
    null,
  );

  useEffect(() => {
    const summary = selectEventSummary(store.getState(), eventId);
    if (summary) {
      const services = openEvent(accountServices, summary);
      setEventServices(services);
      return services.closeEvent;
    }
  }, [accountServices, eventId, store]);

  return eventServices;
}
