import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { Toast } from '../components/feedback/Toast';
import { useLanguageSetting, useThemeSetting } from '../hooks/use-appearance';
import { AccountServicesContext, useAuthService } from '../hooks/use-services';
import { useStoreSelector } from '../redux/hooks';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator() {
  const userId = useStoreSelector(state => state.account.account?.user.id);
  const accountServices = useAuthService().getAccountServices();
  const theme = useThemeSetting();
  useLanguageSetting();

  return (
    // The key discards the previous user's navigation state.
    <NavigationContainer key={userId} theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {accountServices ? (
        <AccountServicesContext value={accountServices}>
          <AccountNavigator />
        </AccountServicesContext>
      ) : (
        <AuthNavigator />
      )}
      <Toast />
    </NavigationContainer>
  );
}
