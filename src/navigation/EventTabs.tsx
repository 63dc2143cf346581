import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../domain/permissions';
import {
  useActiveSession,
  useActiveSessionId,
} from '../hooks/use-active-session';
import { useEvent } from '../hooks/use-event-view';
import { useStoreDispatch } from '../redux/hooks';
import {
  sessionCleared,
  sessionSelected,
} from '../redux/slices/active-session-slice';
import { toastShown } from '../redux/slices/notices-slice';
import { SearchScreen } from '../screens/attendees/SearchScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ScannerScreen } from '../screens/gate/ScannerScreen';
import { ScanOverlay } from '../screens/gate/ScanOverlay';
import { SessionPickerScreen } from '../screens/gate/SessionPickerScreen';
import { EventSettingsScreen } from '../screens/settings/EventSettingsScreen';
import { EventTabBar } from './EventTabBar';
import type { EventTabRoutes, ScreenProps } from './routes';

const Tabs = createBottomTabNavigator<EventTabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <EventTabBar {...props} />;
}

export function EventTabs({ navigation }: ScreenProps<'EventTabs'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { id: eventId, role, sessions } = useEvent();
  const activeSessionId = useActiveSessionId();
  const isActiveSessionRemoved =
    !useActiveSession() && activeSessionId !== undefined;

  useEffect(() => {
    if (isActiveSessionRemoved) {
      dispatch(sessionCleared(eventId));
      dispatch(toastShown(t('sessions.removed')));
      navigation.popTo('EventTabs', { screen: 'Sessions' });
    }
  }, [dispatch, eventId, isActiveSessionRemoved, navigation, t]);

  useEffect(() => {
    if (!activeSessionId && sessions.length === 1) {
      dispatch(sessionSelected(sessions[0]));
    }
  }, [activeSessionId, dispatch, sessions]);

  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Sessions" component={SessionPickerScreen} />
        <Tabs.Screen name="Search" component={SearchScreen} />
        <Tabs.Screen name="Scanner" component={ScannerScreen} />
        {hasPermission(role, 'viewDashboard') && (
          <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        )}
        <Tabs.Screen name="EventSettings" component={EventSettingsScreen} />
      </Tabs.Navigator>
      {/* A sibling of the navigator, so that it also covers the tab bar. */}
      <ScanOverlay />
    </>
  );
}
