import express from 'express';
import { z } from 'zod';
import { parseOperatorInput } from './operator-error';

/** Express validates the addresses when the setting is assigned. */
function isValidTrustProxy(trustProxy: number | string): boolean {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

const trustProxySchema = z
  .union([
    z.string().regex(/^\d+$/).transform(Number),
    // `true` trusts one proxy. Trusting every hop would let a client choose its IP address.
    z.stringbool().transform(Number),
    z.string(),
  ])
  .refine(isValidTrustProxy, {
    error:
      'Expected a proxy count, `loopback`, or IP addresses and subnets separated by commas',
  });

export const portSchema = z.coerce.number().int().min(0).max(65535);

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http or https URL' })
  .regex(/^[^?#]*$/, { error: 'Expected a URL without a query or fragment' })
  .transform(url => url.replace(/\/+$/, ''));

const databaseConfigSchema = z.object({
  DATABASE_PATH: z.string().default('data/gatelight.db'),
});

const serverConfigSchema = databaseConfigSchema.extend({
  PORT: portSchema.default(3000),
  HOST: z
    .union([z.hostname(), z.ipv6()], {
      error: 'Expected a host name or IP address',
    })
    .default('127.0.0.1'),
  PUBLIC_URL: publicUrlSchema.optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'error', 'silent']).default('info'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

function omitEmptyVariables(environment: NodeJS.ProcessEnv) {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseOperatorInput(
    serverConfigSchema,
    omitEmptyVariables(environment),
  );
}

export function readDatabasePath(environment: NodeJS.ProcessEnv): string {
  const variables = omitEmptyVariables(environment);
  return parseOperatorInput(databaseConfigSchema, variables).DATABASE_PATH;
}
