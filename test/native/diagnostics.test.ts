import axios from 'axios';
import { createDiagnostics } from '../../src/platform/native/diagnostics';
import { startTestServer } from '../support/test-server';

const REPORTS = [
  {
    type: 'latency',
    operation: 'sync',
    sampleCount: 12,
    medianMs: 140,
    maxMs: 900,
    appVersion: '1.0.0',
    operatingSystem: 'iOS 18.2',
  },
];

const diagnostics = createDiagnostics(axios.getAdapter('http'));
let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

test('delivers reports without signing in', async () => {
  const delivery = diagnostics.sendReports(server.url, REPORTS);

  await expect(delivery).resolves.toBeUndefined();
});

test('rejects if a captive portal answers in place of the server', async () => {
  server.setFault('captivePortal');

  const delivery = diagnostics.sendReports(server.url, REPORTS);

  await expect(delivery).rejects.toThrow('status code 200');
});
