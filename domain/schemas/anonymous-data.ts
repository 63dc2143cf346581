import { z } from 'zod';
import { idSchema } from './common';

export const MAX_REPORT_COUNT = 20;
export const MAX_STACK_FRAME_COUNT = 30;

export const gateLocationSchema = z.object({
  sessionId: idSchema,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

/** Rounds a latitude or longitude to 2 decimals, which is about 1 km. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

const reportSchema = z.object({
  appVersion: z.string().max(40),
  operatingSystem: z.string().max(40),
});

/** Has no error message, because a message can contain attendee data. */
const crashReportSchema = reportSchema.extend({
  type: z.literal('crash'),
  source: z.enum(['error_boundary', 'global_handler']),
  errorName: z.string().max(80),
  stackFrames: z.array(z.string().max(200)).max(MAX_STACK_FRAME_COUNT),
});

const latencyReportSchema = reportSchema.extend({
  type: z.literal('latency'),
  operation: z.enum(['scan', 'sync']),
  sampleCount: z.int().min(1),
  medianMs: z.number().min(0),
  maxMs: z.number().min(0),
});

export const diagnosticReportSchema = z.discriminatedUnion('type', [
  crashReportSchema,
  latencyReportSchema,
]);

export const diagnosticBatchSchema = z.object({
  reports: z.array(diagnosticReportSchema).min(1).max(MAX_REPORT_COUNT),
});

export type GateLocation = z.infer<typeof gateLocationSchema>;
export type CrashReport = z.infer<typeof crashReportSchema>;
export type LatencyReport = z.infer<typeof latencyReportSchema>;
export type DiagnosticReport = z.infer<typeof diagnosticReportSchema>;
