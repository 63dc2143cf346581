import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

/** Normalizes to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(timestamp => new Date(timestamp).toISOString())
  .pipe(z.iso.datetime());

export const nameSchema = z.string().trim().min(1).max(120);

export const emailSchema = z
  .string()
  .trim()
  .max(254)
  .pipe(z.email({ pattern: /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/ }));

export const amountMinorSchema = z.int().min(0).max(1_000_000_000_000);
