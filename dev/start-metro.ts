import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports';
import { PROJECT_ROOT } from './project-root';

const POLL_INTERVAL_MS = 200;

function isResponding(metroUrl: string): Promise<boolean> {
  return fetch(`${metroUrl}/status`).then(
    response => response.ok,
    () => false,
  );
}

/**
 * Starts Metro and resolves to its URL once it responds. Metro reads the
 * terminal's keys, including Ctrl-C, so either process ends the other.
 */
export async function startMetro(port: number): Promise<string> {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
    ],
    { cwd: PROJECT_ROOT, stdio: 'inherit' },
  );
  metro.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.prependListener('exit', () => metro.kill());

  const url = getLoopbackUrl(port);
  while (!(await isResponding(url))) {
    await sleep(POLL_INTERVAL_MS);
  }
  return url;
}
