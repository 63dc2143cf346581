import type { PropsWithChildren, ReactNode } from 'react';
import type { Session } from '../../../domain/schemas/event';
import { useActiveSession } from '../../hooks/use-active-session';
import { SyncBanners } from '../feedback/SyncBanners';
import { ScreenHeader } from '../headers/ScreenHeader';
import { SessionButton } from '../headers/SessionButton';
import { Screen } from './Screen';

interface EventScreenProps extends PropsWithChildren {
  title: string;
  /** Shown in the header instead of the active session. */
  viewedSession?: Session;
  isSessionProminent?: boolean;
  headerAction?: ReactNode;
}

/** A screen inside an event. It has the session switcher and the sync banners. */
export function EventScreen({
  title,
  viewedSession,
  isSessionProminent,
  headerAction,
  children,
}: EventScreenProps) {
  const activeSession = useActiveSession();
  return (
    <Screen>
      <ScreenHeader trailing={headerAction}>
        <SessionButton
          screenTitle={title}
          isSessionProminent={isSessionProminent}
          session={viewedSession ?? activeSession}
        />
      </ScreenHeader>
      <SyncBanners />
      {children}
    </Screen>
  );
}
