import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePermission } from '../hooks/use-event-view';
import { AttendeeDetailScreen } from '../screens/attendees/AttendeeDetailScreen';
import { AttendeeEditorScreen } from '../screens/attendees/AttendeeEditorScreen';
import { AttendeesScreen } from '../screens/attendees/AttendeesScreen';
import { BadgeScreen } from '../screens/attendees/BadgeScreen';
import { SessionAttendeesScreen } from '../screens/attendees/SessionAttendeesScreen';
import { TicketScreen } from '../screens/attendees/TicketScreen';
import { ConflictsScreen } from '../screens/dashboard/ConflictsScreen';
import { ManageEventScreen } from '../screens/events/ManageEventScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { EventTabs } from './EventTabs';
import type { EventRoutes } from './routes';

const Stack = createNativeStackNavigator<EventRoutes>();

/** A screen that depends on a permission closes when the user is demoted. */
export function EventNavigator() {
  const canPrintBadge = usePermission('printBadge');
  const canViewDashboard = usePermission('viewDashboard');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EventTabs" component={EventTabs} />
      <Stack.Screen
        name="SessionAttendees"
        component={SessionAttendeesScreen}
      />
      <Stack.Screen name="AttendeeDetail" component={AttendeeDetailScreen} />
      {canPrintBadge && <Stack.Screen name="Badge" component={BadgeScreen} />}
      {canViewDashboard && (
        <Stack.Screen name="Conflicts" component={ConflictsScreen} />
      )}
      <Stack.Screen name="ManageEvent" component={ManageEventScreen} />
      <Stack.Screen name="Attendees" component={AttendeesScreen} />
      <Stack.Screen name="AttendeeEditor" component={AttendeeEditorScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
