import { createContext, useContext, useState } from 'react';
import type { Session } from '../../domain/schemas/event';
import { useStoreSelector } from '../redux/hooks';
import { useEvent } from './use-event-view';

export const SessionSwitcherContext = createContext({
  isSwitcherOpen: false,
  openSwitcher: () => {},
});

export function useSessionSwitcher() {
  return useContext(SessionSwitcherContext);
}

export function useActiveSessionId(): string | undefined {
  const { id } = useEvent();
  return useStoreSelector(state => state.activeSession.sessionIdsByEvent[id]);
}

export function useActiveSession(): Session | undefined {
  const sessionId = useActiveSessionId();
  return useEvent().sessions.find(({ id }) => id === sessionId);
}

/**
 * Returns the session that a screen shows and acts on: sessionId until the user
 * selects a session in the switcher, and the active session otherwise. Viewing
 * a session's list therefore never changes the session that the gate scans for.
 */
export function useViewedSession(
  sessionId: string | undefined,
): Session | undefined {
  const activeSession = useActiveSession();
  const requestedSession = useEvent().sessions.find(
    ({ id }) => id === sessionId,
  );
  const selectionCount = useStoreSelector(
    state => state.activeSession.selectionCount,
  );
  const [initialSelectionCount] = useState(selectionCount);
  return requestedSession && selectionCount === initialSelectionCount
    ? requestedSession
    : activeSession;
}
