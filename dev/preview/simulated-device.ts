import type { Badge } from '../../src/platform/badge-printer';
import type { SharedFile } from '../../src/platform/files';
import type { PushMessage } from '../../src/platform/push-gateway';
import type { Unsubscribe } from '../../src/platform/system';

// Connects the controls beside the frame to the stand-ins inside it. Both pages
// share the tab's sessionStorage and exchange DOM events.

const DEFAULT_SWITCHES = {
  isOffline: false,
  hasCameraPermission: true,
  hasLocationPermission: true,
  hasPrinter: false,
  isOutOfPaper: false,
  isCoverOpen: false,
};

export type SwitchName = keyof typeof DEFAULT_SWITCHES;

export type DeviceOutput =
  | { type: 'message'; text: string }
  | { type: 'text'; title: string; text: string }
  | { type: 'file'; file: SharedFile }
  | { type: 'badge'; badge: Badge };

interface DeviceEventDetails {
  backPress: null;
  cameraFrame: ImageBitmap;
  hardwareScan: string;
  output: DeviceOutput;
  pushMessage: PushMessage;
  restart: null;
  switchChange: SwitchName;
}

/** Dispatches the event in the controls page and in the phone frame. */
export function emitDeviceEvent<Name extends keyof DeviceEventDetails>(
  eventName: Name,
  detail: DeviceEventDetails[Name],
): void {
  for (const target of [window.parent, ...Array.from(window.parent.frames)]) {
    target.dispatchEvent(new CustomEvent(eventName, { detail }));
  }
}

export function onWindowEvent(
  eventName: string,
  listener: (event: Event) => void,
): Unsubscribe {
  window.addEventListener(eventName, listener);
  return () => window.removeEventListener(eventName, listener);
}

export function onDeviceEvent<Name extends keyof DeviceEventDetails>(
  eventName: Name,
  listener: (detail: DeviceEventDetails[Name]) => void,
): Unsubscribe {
  return onWindowEvent(eventName, event =>
    listener((event as CustomEvent).detail),
  );
}

export function getSwitch(switchName: SwitchName): boolean {
  const storedValue = sessionStorage.getItem(`switch:${switchName}`);
  return storedValue ? storedValue === 'true' : DEFAULT_SWITCHES[switchName];
}

export function setSwitch(switchName: SwitchName, isOn: boolean): void {
  sessionStorage.setItem(`switch:${switchName}`, String(isOn));
  emitDeviceEvent('switchChange', switchName);
}

export function onSwitchChange(
  switchName: SwitchName,
  listener: () => void,
): Unsubscribe {
  return onDeviceEvent('switchChange', changedName => {
    if (changedName === switchName) {
      listener();
    }
  });
}

export function logMessage(text: string): void {
  emitDeviceEvent('output', { type: 'message', text });
}
