import { useSessionCounts } from '../../hooks/use-event-view';
import { CountText } from './CountText';

interface SessionCountTextProps {
  sessionId: string;
  variant?: 'label' | 'title';
}

/** The live count of a session. A scan re-renders this text and not its parent. */
export function SessionCountText({
  sessionId,
  variant,
}: SessionCountTextProps) {
  return <CountText counts={useSessionCounts(sessionId)} variant={variant} />;
}
