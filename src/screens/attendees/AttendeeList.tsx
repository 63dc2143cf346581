import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Session } from '../../../domain/schemas/event';
import { SearchField } from '../../components/inputs/SearchField';
import { ListItem } from '../../components/layout/ListItem';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { useEventView } from '../../hooks/use-event-view';
import type { TicketSummary } from '../../services/cache/ticket-index';
import { SPACING } from '../../themes/theme';
import { AttendeeListStatus } from './AttendeeListStatus';
import { AttendeeRow } from './AttendeeRow';
import { SelectionBar } from './SelectionBar';
import { useRowCheckIn } from './use-row-check-in';
import { useTicketSelection } from './use-ticket-selection';

interface AttendeeListProps {
  tickets: TicketSummary[];
  /** The session that the chips show and the actions apply to. */
  session: Session | undefined;
  query: string;
  filterControl?: ReactNode;
  emptyState: ReactElement;
  onChangeQuery(query: string): void;
}

/** A searchable, virtualized list of tickets with single and bulk actions. */
export function AttendeeList({
  tickets,
  session,
  query,
  filterControl,
  emptyState,
  onChangeQuery,
}: AttendeeListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkInTicket = useRowCheckIn();
  const listRef = useRef<FlatList<TicketSummary>>(null);
  const isIndexReady = useEventView(view => view.isIndexReady());
  const selection = useTicketSelection();
  const { isSelecting, codeHashes, toggleTicket } = selection;
  const sessionId = session?.id;

  const openDetail = useCallback(
    (codeHash: string) =>
      navigation.navigate('AttendeeDetail', { codeHash, sessionId }),
    [navigation, sessionId],
  );

  function changeQuery(newQuery: string) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onChangeQuery(newQuery);
  }

  function renderRow({ item: { codeHash } }: { item: TicketSummary }) {
    return (
      <ListItem>
        <AttendeeRow
          codeHash={codeHash}
          session={session}
          isSelected={isSelecting ? codeHashes.has(codeHash) : undefined}
          onPress={isSelecting ? toggleTicket : openDetail}
          onLongPress={
            session && selection.canSelect && !isSelecting
              ? toggleTicket
              : undefined
          }
          onCheckIn={checkInTicket}
        />
      </ListItem>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('search.placeholder')}
          query={query}
          onChangeQuery={changeQuery}
        />
        {filterControl}
      </View>
      <FlatList
        ref={listRef}
        {...LIST_PROPS}
        data={tickets}
        keyExtractor={ticket => ticket.codeHash}
        renderItem={renderRow}
        windowSize={7}
        ListHeaderComponent={
          <AttendeeListStatus
            resultCount={tickets.length}
            canSelect={selection.canSelect && !isSelecting}
          />
        }
        ListEmptyComponent={isIndexReady ? emptyState : null}
      />
      {session && isSelecting && (
        <SelectionBar
          session={session}
          codeHashes={codeHashes}
          onSelectAll={() =>
            selection.addTickets(tickets.map(ticket => ticket.codeHash))
          }
          onClear={selection.clearSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
