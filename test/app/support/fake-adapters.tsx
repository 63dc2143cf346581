import { View } from 'react-native';
import type { PlatformAdapters } from '../../../src/platform/adapters';
import type { FakeClock } from '../../support/fake-clock';
import { createFakeServiceAdapters } from '../../support/fake-service-adapters';

/** Returns a component that exposes its props, so that a test can read them and call its handlers. */
function createFakeComponent(testID: string) {
  return jest.fn(props => <View testID={testID} {...props} />);
}

function createFakeSystemUi() {
  const backListeners = new Set<() => void>();
  return {
    hideSplashScreen: jest.fn(),
    openAppSettings: jest.fn(),
    setTheme: jest.fn(),
    setKeepAwake: jest.fn(),
    onBackPress(listener: () => void) {
      backListeners.add(listener);
      return () => {
        backListeners.delete(listener);
      };
    },
    emitBackPress: () => [...backListeners].pop()?.(),
  };
}

export function createFakeAdapters(clock: FakeClock, serverUrl: string) {
  return {
    ...createFakeServiceAdapters({ clock }),
    badgePrinter: {
      isSupported: jest.fn().mockResolvedValue(false),
      printBadge: jest.fn().mockResolvedValue('printed'),
    },
    buildConfig: {
      defaultServerUrl: serverUrl,
      isHttpsRequired: false as boolean,
    },
    camera: {
      CameraView: createFakeComponent('camera'),
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
    },
    DateTimePicker: createFakeComponent('date-time-picker'),
    filePicker: { pickFile: jest.fn() },
    HardwareScanner: createFakeComponent('hardware-scanner'),
    shareSheet: { shareText: jest.fn(), shareFile: jest.fn() },
    soundPlayer: { playSound: jest.fn() },
    systemUi: createFakeSystemUi(),
    vibrator: { playVibration: jest.fn() },
  } satisfies PlatformAdapters;
}
