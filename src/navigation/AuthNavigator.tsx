import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
    </Stack.Navigator>
  );
}
