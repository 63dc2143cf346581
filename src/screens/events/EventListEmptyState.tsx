import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RequestState } from '../../components/feedback/RequestState';
import { CalendarDaysIcon, UserXIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectEventList,
  selectOwnedOrgId,
} from '../../redux/slices/account-slice';

export function EventListEmptyState() {
  const { t } = useTranslation();
  const { syncEngine } = useAccountServices();
  const eventList = useStoreSelector(selectEventList);
  const isOwner = useStoreSelector(selectOwnedOrgId) !== undefined;
  const isOnline = useStoreSelector(state => state.sync.isOnline);

  if (!eventList) {
    return (
      <RequestState
        hasFailed={!isOnline}
        onRetry={() => syncEngine.syncNow()}
      />
    );
  }
  if (eventList.memberships.length === 0) {
    return (
      <EmptyState
        Icon={UserXIcon}
        title={t('failures.no_active_access')}
        message={t('events.noAccessMessage')}
      />
    );
  }
  return (
    <EmptyState
      Icon={CalendarDaysIcon}
      title={t(isOwner ? 'events.emptyOwnerTitle' : 'events.emptyStaffTitle')}
      message={t(
        isOwner ? 'events.emptyOwnerMessage' : 'events.emptyStaffMessage',
      )}
    />
  );
}
