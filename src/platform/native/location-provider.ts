import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import type { LocationProvider } from '../location';
import { hasPermission, requestPermission } from './permissions';

/** On iOS, NSLocationDefaultAccuracyReduced in Info.plist makes the permission coarse. */
const LOCATION_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 5 * 60_000;

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    // The library's own prompt would ask for fine location.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Many handhelds have no Google Play services.
    locationProvider: 'android',
  });

  return {
    hasPermission: () => hasPermission(LOCATION_PERMISSION),
    requestPermission: () => requestPermission(LOCATION_PERMISSION),
    getCoarseLocation: () =>
      new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude } }) =>
            resolve({ latitude, longitude }),
          () => resolve(null),
          {
            enableHighAccuracy: false,
            timeout: FIX_TIMEOUT_MS,
            maximumAge: MAX_FIX_AGE_MS,
          },
        ),
      ),
  };
}
