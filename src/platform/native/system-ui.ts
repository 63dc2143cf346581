import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, BackHandler, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemUi } from '../system';

export const systemUi: SystemUi = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  openAppSettings: () => Linking.openSettings(),
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  onBackPress(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
