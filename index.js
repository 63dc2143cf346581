import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { systemClock } from './src/platform/clock';
import { bluetoothPrinterPort } from './src/platform/native/bluetooth-printer-port';
import { createNativeAdapters } from './src/platform/native/create-native-adapters';
import { createEscPosPrinter } from './src/services/printing/esc-pos-printer';

const badgePrinter = createEscPosPrinter(bluetoothPrinterPort, systemClock);
const adapters = createNativeAdapters(badgePrinter);

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
