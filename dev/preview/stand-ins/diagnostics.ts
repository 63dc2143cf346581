import type { Diagnostics } from '../../../src/platform/diagnostics';
import { createDiagnostics } from '../../../src/platform/native/diagnostics';
import { emitDeviceEvent } from '../simulated-device';
import { httpAdapter } from './network';

const httpDiagnostics = createDiagnostics(httpAdapter);

/** Delivers reports as a phone does, and then shows them beside the frame. */
export const diagnostics: Diagnostics = {
  async sendReports(serverUrl, reports) {
    await httpDiagnostics.sendReports(serverUrl, reports);
    const text = JSON.stringify(reports, null, 2);
    emitDeviceEvent('output', {
      type: 'text',
      title: 'Diagnostics reports',
      text,
    });
  },
};
