import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SessionSwitcherSheet } from '../components/modals/SessionSwitcherSheet';
import { SessionSwitcherContext } from '../hooks/use-active-session';
import { useOpenEvent } from '../hooks/use-open-event';
import { EventServicesContext } from '../hooks/use-services';
import { useStoreSelector } from '../redux/hooks';
import { selectEventSummary } from '../redux/slices/account-slice';
import { EventNavigator } from './EventNavigator';
import type { ScreenProps } from './routes';

/** Keeps an event open for the screens inside it, and leaves when the user loses access. */
export function EventRoot({ navigation, route }: ScreenProps<'Event'>) {
  const { eventId } = route.params;
  const eventServices = useOpenEvent(eventId);
  const hasAccess = useStoreSelector(
    state => selectEventSummary(state, eventId) !== undefined,
  );
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const closeSwitcher = useCallback(() => setIsSwitcherOpen(false), []);
  const sessionSwitcher = useMemo(
    () => ({
      isSwitcherOpen,
      openSwitcher() {
        Keyboard.dismiss();
        setIsSwitcherOpen(true);
      },
    }),
    [isSwitcherOpen],
  );

  useEffect(() => {
    if (!hasAccess) {
      navigation.popTo('EventList');
    }
  }, [hasAccess, navigation]);

  if (!hasAccess || !eventServices) {
    return null;
  }
  return (
    <EventServicesContext value={eventServices}>
      <SessionSwitcherContext value={sessionSwitcher}>
        <View
          aria-hidden={isSwitcherOpen}
          collapsable={false}
          style={styles.fill}
        >
          <EventNavigator />
        </View>
      </SessionSwitcherContext>
      {isSwitcherOpen && <SessionSwitcherSheet onClose={closeSwitcher} />}
    </EventServicesContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
