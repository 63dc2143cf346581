import { useTranslation } from 'react-i18next';
import { CircleAlertIcon, CloudOffIcon } from '../../constants/icons';
import { useStoreSelector } from '../../redux/hooks';
import { FILLS } from '../../themes/theme';
import { Banner } from './Banner';
import { ConflictBanner } from './ConflictBanner';

export function SyncBanners() {
  const { t } = useTranslation();
  // Null while online, so that an online scan does not re-render the banners.
  const offlinePendingCount = useStoreSelector(({ sync }) =>
    sync.isOnline ? null : sync.pendingCount,
  );
  const blockedCount = useStoreSelector(({ sync }) => sync.blockedCount);
  return (
    <>
      {offlinePendingCount !== null && (
        <Banner
          Icon={CloudOffIcon}
          fill={FILLS.grey}
          text={t('sync.offline', { count: offlinePendingCount })}
        />
      )}
      {blockedCount > 0 && (
        <Banner
          Icon={CircleAlertIcon}
          fill={FILLS.grey}
          text={t('sync.blockedBanner', { count: blockedCount })}
        />
      )}
      <ConflictBanner />
    </>
  );
}
