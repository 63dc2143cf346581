import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { hasPermission, type Permission } from '../../domain/permissions';
import type {
  AttendanceCounts,
  EventDetails,
} from '../../domain/schemas/event';
import type { EventView } from '../services/cache/event-view';
import { useEventServices } from './use-services';

function useSelection<Value>(
  selectValue: (view: EventView) => Value,
  isSubscribed: boolean,
): Value {
  const { eventView } = useEventServices();
  const subscribeToView = useCallback(
    (listener: () => void) => {
      if (isSubscribed) {
        eventView.on('changed', listener);
      }
      return () => eventView.off('changed', listener);
    },
    [eventView, isSubscribed],
  );
  const getRevision = useCallback(() => eventView.getRevision(), [eventView]);
  const getValue = useCallback(
    () => selectValue(eventView),
    [eventView, selectValue],
  );
  return useSyncExternalStoreWithSelector(
    subscribeToView,
    getRevision,
    null,
    getValue,
  );
}

/**
 * Selects a value from the open event. It updates only while the screen is
 * focused, so a scan never repeats the search of a screen in the background.
 * Memoize an expensive selectValue.
 */
export function useEventView<Value>(
  selectValue: (view: EventView) => Value,
): Value {
  return useSelection(selectValue, useIsFocused());
}

export function useEvent(): EventDetails {
  return useSelection(view => view.getEvent(), true);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useEvent().role, permission);
}

export function useSessionCounts(sessionId: string): AttendanceCounts {
  const { sessions } = useEventView(view => view.getCounts());
  const counts = sessions.find(({ id }) => id === sessionId);
  return counts ?? { checkedInCount: 0, expectedCount: 0 };
}
