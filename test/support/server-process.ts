import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { PROJECT_ROOT } from '../../dev/project-root';

type Environment = Record<string, string>;

/** Starts entryPath with the command line of the npm scripts. */
function spawnEntryPoint(
  entryPath: string,
  environment: Environment,
  commandArguments: string[] = [],
) {
  return spawn(
    process.execPath,
    ['--import', 'tsx', entryPath, ...commandArguments],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    },
  );
}

/** Runs entryPath until it exits. */
export async function runEntryPoint(
  entryPath: string,
  environment: Environment,
  commandArguments: string[] = [],
  stdin = '',
) {
  const child = spawnEntryPoint(entryPath, environment, commandArguments);
  child.stdin.end(stdin);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts the server as a process on a free loopback port. */
export async function startServerProcess(environment: Environment) {
  const child = spawnEntryPoint('server/main.ts', {
    LOG_LEVEL: 'info',
    ...environment,
  });
  const exit = once(child, 'exit');
  const [firstLogLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    readText(child.stderr).then(stderr => Promise.reject(new Error(stderr))),
  ]);
  return {
    url: JSON.parse(firstLogLine).url as string,

    /** Sends `signal` and returns the exit code. */
    async stopProcess(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
