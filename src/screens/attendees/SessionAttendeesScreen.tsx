import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { EventScreen } from '../../components/layout/EventScreen';
import { UsersIcon } from '../../constants/icons';
import { useViewedSession } from '../../hooks/use-active-session';
import { useEventView } from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';
import {
  ATTENDANCE_FILTERS,
  filterByAttendance,
  type AttendanceFilter,
} from '../../services/check-in/session-attendance';
import { AttendeeList } from './AttendeeList';
import { NoMatchState } from './NoMatchState';

export function SessionAttendeesScreen({
  route,
}: ScreenProps<'SessionAttendees'>) {
  const { t } = useTranslation();
  const session = useViewedSession(route.params.sessionId);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AttendanceFilter>('all');
  const tickets = useEventView(
    useCallback(
      view =>
        session
          ? filterByAttendance(view.searchTickets(query), session, filter)
          : [],
      [filter, query, session],
    ),
  );
  const filterOptions = ATTENDANCE_FILTERS.map(value => ({
    value,
    label: t(`search.filters.${value}`),
  }));
  const emptyState = query ? (
    <NoMatchState />
  ) : (
    <EmptyState
      Icon={UsersIcon}
      title={t('search.emptyFilterTitle')}
      message={t(`search.emptyFilters.${filter}`)}
    />
  );

  return (
    <EventScreen title={t('search.sessionTitle')} viewedSession={session}>
      <AttendeeList
        tickets={tickets}
        session={session}
        query={query}
        filterControl={
          <SegmentedControl<AttendanceFilter>
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        }
        emptyState={emptyState}
        onChangeQuery={setQuery}
      />
    </EventScreen>
  );
}
