import {
  MAX_REPORT_COUNT,
  type CrashReport,
  type DiagnosticReport,
  type LatencyReport,
} from '../../../domain/schemas/anonymous-data';
import type { PlatformAdapters } from '../../platform/adapters';
import type { KeyValueStore } from '../../platform/storage';
import { readJson } from '../storage/read-json';
import { describeError } from './describe-error';

const SAMPLES_PER_REPORT = 100;

type Operation = LatencyReport['operation'];

export interface LatencyRecorder {
  recordLatency(operation: Operation, durationMs: number): void;
}

type ReporterAdapters = Pick<
  PlatformAdapters,
  'deviceInfo' | 'diagnostics' | 'generateUuid' | 'storage'
>;

/** Stores each report before it is sent, so a crash that ends the process is sent at the next start. */
export class DiagnosticsReporter implements LatencyRecorder {
  private readonly store: KeyValueStore;
  private readonly samples: Record<Operation, number[]> = {
    scan: [],
    sync: [],
  };
  private serverUrl: string | null = null;
  private isSending = false;

  constructor(private readonly adapters: ReporterAdapters) {
    this.store = adapters.storage.openEncryptedStore('diagnostics');
  }

  setServerUrl(serverUrl: string): void {
    this.serverUrl = serverUrl;
    this.sendStoredReports();
  }

  reportCrash(error: unknown, source: CrashReport['source']): void {
    this.submitReport({
      ...this.getBuildFields(),
      ...describeError(error),
      type: 'crash',
      source,
    });
  }

  recordLatency(operation: Operation, durationMs: number): void {
    const sampleCount = this.samples[operation].push(Math.max(durationMs, 0));
    if (sampleCount >= SAMPLES_PER_REPORT) {
      this.reportLatency(operation);
    }
  }

  flushLatencySamples(): void {
    this.reportLatency('scan');
    this.reportLatency('sync');
  }

  private reportLatency(operation: Operation): void {
    const samples = this.samples[operation].splice(0).sort((a, b) => a - b);
    if (samples.length > 0) {
      this.submitReport({
        ...this.getBuildFields(),
        type: 'latency',
        operation,
        sampleCount: samples.length,
        medianMs: samples[Math.floor(samples.length / 2)],
        maxMs: samples[samples.length - 1],
      });
    }
  }

  private getBuildFields() {
    const { appVersion, operatingSystem } = this.adapters.deviceInfo;
    return { appVersion, operatingSystem };
  }

  private submitReport(report: DiagnosticReport): void {
    try {
      if (this.store.getAllKeys().length < MAX_REPORT_COUNT) {
        this.store.setString(
          this.adapters.generateUuid(),
          JSON.stringify(report),
        );
      }
    } catch {
      // A report that cannot be stored must not cause a second failure.
    }
    this.sendStoredReports();
  }

  private async sendStoredReports(): Promise<void> {
    const { store, serverUrl } = this;
    if (!serverUrl || this.isSending) {
      return;
    }
    this.isSending = true;
    try {
      for (
        let keys = store.getAllKeys();
        keys.length > 0;
        keys = store.getAllKeys()
      ) {
        const reports = keys.flatMap(
          key => readJson<DiagnosticReport>(store, key) ?? [],
        );
        await this.adapters.diagnostics.sendReports(serverUrl, reports);
        keys.forEach(key => store.removeKey(key));
      }
    } catch {
      // The reports stay in the store until the next attempt.
    } finally {
      this.isSending = false;
    }
  }
}
