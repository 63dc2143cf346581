import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ConflictRecord } from '../../../domain/schemas/dashboard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RequestState } from '../../components/feedback/RequestState';
import { EventScreen } from '../../components/layout/EventScreen';
import { ListItem } from '../../components/layout/ListItem';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { CheckInDetails } from '../../components/list-rows/CheckInDetails';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { CircleCheckIcon } from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';
import { useGetConflictsInfiniteQuery } from '../../redux/server-queries';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>) {
  const { t } = useTranslation();
  const { data, isError, hasNextPage, fetchNextPage, refetch } =
    useGetConflictsInfiniteQuery(useEvent().id);

  function renderConflict({ item }: { item: ConflictRecord }) {
    const { attendeeName, codeHash, sessionId } = item;
    return (
      <ListItem>
        <RowGroup>
          <LinkRow
            title={attendeeName}
            onPress={() =>
              navigation.navigate('AttendeeDetail', { codeHash, sessionId })
            }
          >
            <CheckInDetails record={item} />
          </LinkRow>
        </RowGroup>
      </ListItem>
    );
  }

  return (
    <EventScreen title={t('conflicts.title')}>
      <FlatList
        {...LIST_PROPS}
        data={data?.pages.flatMap(page => page.conflicts)}
        renderItem={renderConflict}
        onEndReached={() => hasNextPage && !isError && fetchNextPage()}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListFooterComponent={
          hasNextPage ? (
            <RequestState hasFailed={isError} onRetry={fetchNextPage} />
          ) : null
        }
        ListEmptyComponent={
          data ? (
            <EmptyState
              Icon={CircleCheckIcon}
              title={t('conflicts.emptyTitle')}
              message={t('conflicts.emptyMessage')}
            />
          ) : (
            <RequestState hasFailed={isError} onRetry={refetch} />
          )
        }
      />
    </EventScreen>
  );
}
