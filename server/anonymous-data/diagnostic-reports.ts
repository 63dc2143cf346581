import { DAY_MS } from '../../domain/durations';
import type { DiagnosticReport } from '../../domain/schemas/anonymous-data';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { getUtcDate } from './utc-date';

export const MAX_STORED_REPORT_COUNT = 10_000;
export const REPORT_RETENTION_MS = 30 * DAY_MS;

type StoredDiagnosticReport = DiagnosticReport & { receivedOn: string };

export function storeDiagnosticReports(
  context: ServerContext,
  reports: DiagnosticReport[],
): void {
  const { database, clock } = context;
  const statement = getStatement(
    database,
    'INSERT INTO diagnostic_reports (received_on, report_json) VALUES (?, ?)',
  );
  runInTransaction(database, () => {
    for (const report of reports) {
      statement.run(getUtcDate(clock), JSON.stringify(report));
    }
    deleteExpiredReports(context);
  });
}

/** Returns the reports within the retention period, oldest first. */
export function listDiagnosticReports(
  context: ServerContext,
): StoredDiagnosticReport[] {
  return getStatement<{ receivedOn: string; reportJson: string }>(
    context.database,
    `SELECT received_on AS receivedOn, report_json AS reportJson
     FROM diagnostic_reports WHERE received_on >= ? ORDER BY id`,
  )
    .all(getUtcDate(context.clock, -REPORT_RETENTION_MS))
    .map(({ receivedOn, reportJson }) => ({
      receivedOn,
      ...(JSON.parse(reportJson) as DiagnosticReport),
    }));
}

/** Deletes reports past the retention period, and the oldest beyond the maximum count. */
export function deleteExpiredReports({ database, clock }: ServerContext): void {
  getStatement(
    database,
    `DELETE FROM diagnostic_reports
     WHERE received_on < ? OR id <= (SELECT max(id) FROM diagnostic_reports) - ?`,
  ).run(getUtcDate(clock, -REPORT_RETENTION_MS), MAX_STORED_REPORT_COUNT);
}
