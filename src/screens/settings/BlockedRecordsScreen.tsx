import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ListItem } from '../../components/layout/ListItem';
import { Screen } from '../../components/layout/Screen';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { CircleCheckIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';
import { useStoreSelector } from '../../redux/hooks';
import { BlockedRecordCard } from './BlockedRecordCard';

export function BlockedRecordsScreen() {
  const { t } = useTranslation();
  const { queue } = useAccountServices();
  const blockedCount = useStoreSelector(state => state.sync.blockedCount);
  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} />
      <FlatList
        {...LIST_PROPS}
        data={queue.getEntries('blocked')}
        keyExtractor={entry => entry.checkIn.id}
        ListHeaderComponent={
          blockedCount > 0 ? <Notice text={t('blocked.help')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            Icon={CircleCheckIcon}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <ListItem>
            <BlockedRecordCard entry={item} />
          </ListItem>
        )}
      />
    </Screen>
  );
}
