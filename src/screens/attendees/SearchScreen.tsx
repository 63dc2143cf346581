import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoSessionState } from '../../components/feedback/NoSessionState';
import { EventScreen } from '../../components/layout/EventScreen';
import { SearchIcon } from '../../constants/icons';
import { useActiveSession } from '../../hooks/use-active-session';
import { useEventView } from '../../hooks/use-event-view';
import { isSearchableQuery } from '../../services/search/search-text';
import { AttendeeList } from './AttendeeList';
import { NoMatchState } from './NoMatchState';

export function SearchScreen() {
  const { t } = useTranslation();
  const session = useActiveSession();
  const [query, setQuery] = useState('');
  const tickets = useEventView(
    useCallback(
      view => (isSearchableQuery(query) ? view.searchTickets(query) : []),
      [query],
    ),
  );
  const emptyState = isSearchableQuery(query) ? (
    <NoMatchState />
  ) : (
    <EmptyState
      Icon={SearchIcon}
      title={t('search.promptTitle')}
      message={t('search.promptMessage')}
    />
  );

  return (
    <EventScreen title={t('search.title')}>
      {session ? (
        <AttendeeList
          tickets={tickets}
          session={session}
          query={query}
          emptyState={emptyState}
          onChangeQuery={setQuery}
        />
      ) : (
        <NoSessionState />
      )}
    </EventScreen>
  );
}
