import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { z } from 'zod';
import { portSchema } from '../server/config';
import { OperatorError, parseOperatorInput } from '../server/operator-error';

export const LOOPBACK_HOST = '127.0.0.1';

const portsSchema = z.object({
  PORT: portSchema.default(3000),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(5173),
});

type Ports = z.infer<typeof portsSchema>;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Listens on `port` until `signal` aborts, and returns the port number. */
async function reservePort(
  variableName: keyof Ports,
  port: number,
  signal: AbortSignal,
): Promise<number> {
  const server = createServer().listen({ host: LOOPBACK_HOST, port, signal });
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem = code === 'EADDRINUSE' ? 'in use' : `unavailable (${code})`;
    throw new OperatorError(
      `Port ${port} is ${problem}. Set ${variableName} to another port, or to 0 for any free port.`,
    );
  }
  return (server.address() as AddressInfo).port;
}

/** Returns the ports that `environment` sets, with a free port for each 0. Throws if one is in use. */
export async function resolvePorts(
  environment: NodeJS.ProcessEnv,
): Promise<Ports> {
  const ports = parseOperatorInput(portsSchema, environment);
  const reservation = new AbortController();
  try {
    for (const variableName of portsSchema.keyof().options) {
      ports[variableName] = await reservePort(
        variableName,
        ports[variableName],
        reservation.signal,
      );
    }
    return ports;
  } finally {
    reservation.abort();
  }
}
