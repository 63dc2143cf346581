import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RequestState } from '../../components/feedback/RequestState';
import { EventScreen } from '../../components/layout/EventScreen';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { TriangleAlertIcon } from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { usePolling } from '../../hooks/use-polling';
import { useStoreSelector } from '../../redux/hooks';
import { useGetDashboardQuery } from '../../redux/server-queries';
import { ArrivalsSection } from './ArrivalsSection';
import { AttendanceSummary } from './AttendanceSummary';
import { SessionStatistics } from './SessionStatistics';

const REFRESH_INTERVAL_MS = 10_000;

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId } = useEvent();
  const { refetch, error } = useGetDashboardQuery(eventId);
  const dashboard = useStoreSelector(
    state => state.dashboard.dashboardsByEvent[eventId],
  );
  const hasFailed = error !== undefined;
  usePolling(refetch, REFRESH_INTERVAL_MS);

  return (
    <EventScreen title={t('tabs.Dashboard')}>
      <ScrollView
        {...SCROLL_PROPS}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
      >
        {dashboard ? (
          <>
            <AttendanceSummary dashboard={dashboard} isStale={hasFailed} />
            <ArrivalsSection dashboard={dashboard} />
            <SessionStatistics dashboard={dashboard} />
            <RowGroup>
              <LinkRow
                Icon={TriangleAlertIcon}
                title={t('conflicts.title')}
                subtitle={t('conflicts.counts', {
                  duplicateCount: dashboard.duplicateCount,
                  invalidCount: dashboard.invalidCount,
                })}
                onPress={() => navigation.navigate('Conflicts')}
              />
            </RowGroup>
          </>
        ) : (
          <RequestState hasFailed={hasFailed} onRetry={refetch} />
        )}
      </ScrollView>
    </EventScreen>
  );
}
