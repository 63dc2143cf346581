import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { EventListScreen } from '../screens/events/EventListScreen';
import { BlockedRecordsScreen } from '../screens/settings/BlockedRecordsScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { InviteScreen } from '../screens/team/InviteScreen';
import { MemberEditorScreen } from '../screens/team/MemberEditorScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { EventRoot } from './EventRoot';
import type { AccountRoutes } from './routes';

const Stack = createNativeStackNavigator<AccountRoutes>();

export function AccountNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="Event" component={EventRoot} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="BlockedRecords" component={BlockedRecordsScreen} />
    </Stack.Navigator>
  );
}
