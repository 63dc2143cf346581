import axios, { type AxiosAdapter, HttpStatusCode } from 'axios';
import type { Diagnostics } from '../diagnostics';

const REQUEST_TIMEOUT_MS = 10_000;

export function createDiagnostics(httpAdapter: AxiosAdapter): Diagnostics {
  const client = axios.create({
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies by default, and a proxy's cookie could identify the user.
    withCredentials: false,
    // A captive portal answers 200 without delivering the reports.
    validateStatus: status => status === HttpStatusCode.NoContent,
  });

  return {
    async sendReports(serverUrl, reports) {
      await client.post(`${serverUrl}/diagnostics`, { reports });
    },
  };
}
