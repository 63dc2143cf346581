import { useTranslation } from 'react-i18next';
import { NoSessionState } from '../../components/feedback/NoSessionState';
import { EventScreen } from '../../components/layout/EventScreen';
import { useActiveSession } from '../../hooks/use-active-session';
import { SessionScanner } from './SessionScanner';

export function ScannerScreen() {
  const { t } = useTranslation();
  const session = useActiveSession();
  return (
    <EventScreen title={t('scanner.title')} isSessionProminent>
      {session ? <SessionScanner session={session} /> : <NoSessionState />}
    </EventScreen>
  );
}
