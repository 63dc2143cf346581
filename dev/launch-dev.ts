import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { PROJECT_ROOT } from './project-root';

export const DEV_START_TIMEOUT_MS = 180_000;

const SUMMARY_PATTERN =
  /Preview +(\S+)\s+Server +(\S+)\s+Metro +(\S+).*Password +\S+\n/s;

const ENVIRONMENT_OVERRIDES = {
  PORT: '0',
  METRO_PORT: '0',
  PREVIEW_PORT: '0',
  // Turns off file watching, so that an edit does not reload the page during a run.
  CI: 'true',
  // Jest sets `test`, in which Metro does not start.
  NODE_ENV: 'development',
  // Without a cache directory, Metro skips its download of React Native DevTools.
  DOTSLASH_CACHE: devNull,
};

export interface RunningDev {
  previewUrl: string;
  serverUrl: string;
  metroUrl: string;
  /** What the command printed until it was ready. */
  output: string;
  /** Resolves once every process of the command has exited. */
  close(): Promise<void>;
}

/** Runs `npm run dev` on free ports, and resolves once it has printed its summary. */
export function launchDev(): Promise<RunningDev> {
  const command = spawn('npm', ['run', 'dev'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...ENVIRONMENT_OVERRIDES },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // `close` follows the exit of the last descendant that holds the output pipes.
  const pendingClose = once(command, 'close');

  async function stopCommand() {
    command.kill();
    await pendingClose;
  }

  return new Promise((resolve, reject) => {
    const startTimer = setTimeout(stopCommand, DEV_START_TIMEOUT_MS);
    let output = '';

    function handleOutput(text: string) {
      output += text;
      const match = SUMMARY_PATTERN.exec(output);
      if (match) {
        clearTimeout(startTimer);
        const [, previewUrl, serverUrl, metroUrl] = match;
        resolve({
          previewUrl,
          serverUrl,
          metroUrl,
          output,
          close: stopCommand,
        });
      }
    }

    command.stdout.setEncoding('utf8').on('data', handleOutput);
    command.stderr.setEncoding('utf8').on('data', handleOutput);
    pendingClose
      .then(
        () =>
          reject(
            new Error(
              `npm run dev exited or timed out before it was ready:\n${output}`,
            ),
          ),
        reject,
      )
      .finally(() => clearTimeout(startTimer));
  });
}
