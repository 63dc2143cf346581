import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import type { BluetoothDevice } from 'react-native-bluetooth-classic';
import { getBrand } from 'react-native-device-info';
import { PERMISSIONS } from 'react-native-permissions';
import type { PrinterPort } from '../printer-port';
import { hasPermission, requestPermission } from './permissions';

const HANDHELD_BRANDS = ['SUNMI', 'IMIN'];
/** A handheld lists its built-in printer as a bonded device with one of these names. */
const PRINTER_NAMES = ['InnerPrinter', 'BluetoothPrinter'];
const ANDROID_12_API_LEVEL = 31;

const { BLUETOOTH_CONNECT } = PERMISSIONS.ANDROID;
const isPermissionRequired =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

/** The user is prompted at most once per run of the app. */
let accessRequest: Promise<void> | undefined;

function isHandheld(): boolean {
  return HANDHELD_BRANDS.includes(getBrand().toUpperCase());
}

/** The library is imported on demand, because it is not linked on iOS. */
async function loadBluetooth() {
  if (!isHandheld()) {
    throw new Error(`Brand ${getBrand()} has no supported printer`);
  }
  // The library does not catch the SecurityException of a missing permission.
  if (isPermissionRequired && !(await hasPermission(BLUETOOTH_CONNECT))) {
    throw new Error(`Permission ${BLUETOOTH_CONNECT} is not granted`);
  }
  const library = await import('react-native-bluetooth-classic');
  return library.default;
}

async function requestBluetoothAccess(): Promise<void> {
  if (isPermissionRequired) {
    await requestPermission(BLUETOOTH_CONNECT);
  }
  const bluetooth = await loadBluetooth();
  // Prompts only if Bluetooth is off, and rejects if the user declines.
  await bluetooth.requestBluetoothEnabled();
}

async function findPrinter(): Promise<BluetoothDevice | undefined> {
  const bluetooth = await loadBluetooth();
  const devices = await bluetooth.getBondedDevices();
  return devices.find(device => PRINTER_NAMES.includes(device.name));
}

export const bluetoothPrinterPort: PrinterPort = {
  async detectPrinter() {
    if (!isHandheld()) {
      return false;
    }
    // After a refusal findPrinter rejects, until the user allows access in the system settings.
    accessRequest ??= requestBluetoothAccess().catch(() => {});
    await accessRequest;
    return (await findPrinter()) !== undefined;
  },

  async openConnection() {
    const printer = await findPrinter();
    if (!printer) {
      throw new Error(
        `No bonded device is named ${PRINTER_NAMES.join(' or ')}`,
      );
    }
    await printer.connect({ connectionType: 'binary' });
    return {
      async writeBytes(bytes) {
        await printer.write(Buffer.from(bytes));
      },
      // A binary connection returns its bytes as Base64.
      readBytes: async () =>
        Buffer.from(String(await printer.read()), 'base64'),
    };
  },
};
