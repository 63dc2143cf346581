import type { DiagnosticReport } from '../../domain/schemas/anonymous-data';

export interface Diagnostics {
  /** Sends `reports` with no token. Rejects if they were not delivered. */
  sendReports(serverUrl: string, reports: DiagnosticReport[]): Promise<void>;
}
