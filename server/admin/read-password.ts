import { text as readText } from 'node:stream/consumers';

/** Prompts without echo on a terminal, and otherwise reads the first line of stdin. */
export async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    const { default: promptForPassword } = await import('@inquirer/password');
    return promptForPassword({ message: 'Password:' });
  }
  return (await readText(process.stdin)).split(/\r?\n/)[0];
}
