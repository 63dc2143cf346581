import type { LocationProvider } from '../../../src/platform/location';
import { getSwitch, logMessage } from '../simulated-device';

const COORDINATES = { latitude: 38.7681, longitude: -9.0943 };

async function hasPermission() {
  return getSwitch('hasLocationPermission');
}

export const locationProvider: LocationProvider = {
  hasPermission,
  requestPermission: hasPermission,
  async getCoarseLocation() {
    logMessage(
      `Location read: ${COORDINATES.latitude}, ${COORDINATES.longitude}`,
    );
    return COORDINATES;
  },
};
