import { createRoot } from 'react-dom/client';
import { DeviceControls } from './controls/DeviceControls';
import { OutputLog } from './controls/OutputLog';
import { PhoneFrame } from './controls/PhoneFrame';
import { SampleTicketControls } from './controls/SampleTicketControls';
import { ScanControls } from './controls/ScanControls';

createRoot(document.getElementById('root')!).render(
  <>
    <PhoneFrame />
    <main>
      <div>
        <SampleTicketControls />
        <ScanControls />
      </div>
      <div>
        <DeviceControls />
        <OutputLog />
      </div>
    </main>
  </>,
);
