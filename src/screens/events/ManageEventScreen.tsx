import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EventScreen } from '../../components/layout/EventScreen';
import { SCROLL_PROPS } from '../../components/layout/scroll-props';
import { LinkRow } from '../../components/list-rows/LinkRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import {
  FileSpreadsheetIcon,
  PencilIcon,
  UserPlusIcon,
  UsersIcon,
} from '../../constants/icons';
import { useEvent, useEventView } from '../../hooks/use-event-view';
import type { ScreenProps } from '../../navigation/routes';
import { ExportRow } from './ExportRow';

export function ManageEventScreen({ navigation }: ScreenProps<'ManageEvent'>) {
  const { t } = useTranslation();
  const { id: eventId, orgId } = useEvent();
  const ticketCount = useEventView(view => view.getTicketCount());
  return (
    <EventScreen title={t('manage.title')}>
      <ScrollView {...SCROLL_PROPS}>
        <RowGroup>
          <LinkRow
            Icon={UsersIcon}
            title={t('manage.attendees')}
            subtitle={t('counts.tickets', { count: ticketCount })}
            onPress={() => navigation.navigate('Attendees')}
          />
          <LinkRow
            Icon={UserPlusIcon}
            title={t('attendeeEditor.addTitle')}
            onPress={() => navigation.navigate('AttendeeEditor', {})}
          />
          <LinkRow
            Icon={FileSpreadsheetIcon}
            title={t('import.title')}
            onPress={() => navigation.navigate('Import')}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            Icon={PencilIcon}
            title={t('eventEditor.editTitle')}
            subtitle={t('manage.editHelp')}
            onPress={() =>
              navigation.navigate('EventEditor', { orgId, eventId })
            }
          />
        </RowGroup>
        <RowGroup>
          <ExportRow exportName="attendees" />
          <ExportRow exportName="checkins" />
        </RowGroup>
      </ScrollView>
    </EventScreen>
  );
}
