import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { SyncBanners } from '../../components/feedback/SyncBanners';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Logo } from '../../components/images/Logo';
import { ListItem } from '../../components/layout/ListItem';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { LIST_PROPS } from '../../components/layout/scroll-props';
import { PlusIcon, SettingsIcon, UsersIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectEventList,
  selectOwnedOrgId,
} from '../../redux/slices/account-slice';
import { EventCard } from './EventCard';
import { EventListEmptyState } from './EventListEmptyState';
import { RevocationCard } from './RevocationCard';

export function EventListScreen({ navigation }: ScreenProps<'EventList'>) {
  const { t } = useTranslation();
  const { syncEngine } = useAccountServices();
  const eventList = useStoreSelector(selectEventList);
  const orgId = useStoreSelector(selectOwnedOrgId);
  const revokedEventName = useStoreSelector(
    state => state.notices.revokedEventName,
  );

  useFocusEffect(
    useCallback(() => {
      syncEngine.reloadEventList();
    }, [syncEngine]),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('events.title')}
        leading={<Logo size={30} />}
        trailing={
          <IconButton
            Icon={SettingsIcon}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SyncBanners />
      <FlatList
        {...LIST_PROPS}
        data={eventList?.events}
        refreshControl={
          <PullToRefresh onRefresh={() => syncEngine.syncNow()} />
        }
        ListHeaderComponent={
          revokedEventName === null ? null : (
            <RevocationCard eventName={revokedEventName} />
          )
        }
        ListEmptyComponent={EventListEmptyState}
        renderItem={({ item }) => (
          <ListItem>
            <EventCard event={item} />
          </ListItem>
        )}
      />
      {orgId !== undefined && (
        <ScreenFooter>
          <ButtonRow>
            <PillButton
              variant="secondary"
              Icon={UsersIcon}
              label={t('team.title')}
              onPress={() => navigation.navigate('Team', { orgId })}
            />
            <PillButton
              Icon={PlusIcon}
              label={t('eventEditor.newTitle')}
              onPress={() => navigation.navigate('EventEditor', { orgId })}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
