import { useTranslation } from 'react-i18next';
import { findSuggestedSession } from '../../../domain/event-lookup';
import type { Session } from '../../../domain/schemas/event';
import { Banner } from '../../components/feedback/Banner';
import { ClockIcon } from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { useServerTime } from '../../hooks/use-server-time';
import { useStoreDispatch } from '../../redux/hooks';
import { sessionSelected } from '../../redux/slices/active-session-slice';
import { FILLS } from '../../themes/theme';

interface WrongSessionBannerProps {
  session: Session;
}

export function WrongSessionBanner({ session }: WrongSessionBannerProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const suggestedSession = findSuggestedSession(
    useEvent(),
    session,
    useServerTime(),
  );
  if (!suggestedSession) {
    return null;
  }
  return (
    <Banner
      Icon={ClockIcon}
      fill={FILLS.amber}
      text={t('scanner.wrongSession', { sessionName: suggestedSession.name })}
      action={{
        label: t('scanner.switchSession'),
        onPress: () => dispatch(sessionSelected(suggestedSession)),
      }}
    />
  );
}
