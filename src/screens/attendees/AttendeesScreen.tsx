import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { EventScreen } from '../../components/layout/EventScreen';
import { UserPlusIcon, UsersIcon } from '../../constants/icons';
import { useActiveSession } from '../../hooks/use-active-session';
import { useEventView } from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';
import { AttendeeList } from './AttendeeList';
import { NoMatchState } from './NoMatchState';

/** The owner's list of every ticket, including cancelled ones. */
export function AttendeesScreen({ navigation }: ScreenProps<'Attendees'>) {
  const { t } = useTranslation();
  const session = useActiveSession();
  const [query, setQuery] = useState('');
  const tickets = useEventView(
    useCallback(view => view.searchTickets(query), [query]),
  );
  const addAttendee = () => navigation.navigate('AttendeeEditor', {});
  const emptyState = query ? (
    <NoMatchState />
  ) : (
    <EmptyState
      Icon={UsersIcon}
      title={t('manage.noAttendeesTitle')}
      message={t('manage.noAttendeesMessage')}
    >
      <PillButton
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
      <PillButton
        variant="text"
        label={t('attendeeEditor.addTitle')}
        onPress={addAttendee}
      />
    </EmptyState>
  );

  return (
    <EventScreen
      title={t('manage.attendees')}
      headerAction={
        <IconButton
          Icon={UserPlusIcon}
          label={t('attendeeEditor.addTitle')}
          onPress={addAttendee}
        />
      }
    >
      <AttendeeList
        tickets={tickets}
        session={session}
        query={query}
        emptyState={emptyState}
        onChangeQuery={setQuery}
      />
    </EventScreen>
  );
}
