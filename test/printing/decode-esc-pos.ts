import { Buffer } from 'node:buffer';

interface Printout {
  lines: string[];
  /** The hex prefix of each command, in order. */
  commands: string[];
  qrCode?: { payload: string; moduleSizeDots: number; errorCorrection: string };
}

const LINE_FEED = 0x0a;
const SPACE = 0x20;
const SELECT_ENCODING = '1c43';
const QR_COMMAND = '1d28';
const COMMAND_LENGTHS: Record<string, number> = {
  '1b40': 2,
  '1b45': 3,
  '1b61': 3,
  '1b64': 3,
  '1c26': 2,
  '1d21': 3,
  [SELECT_ENCODING]: 3,
};

function getCommandPrefix(bytes: Buffer): string {
  return bytes.toString('hex', 0, 2);
}

/** Returns the length of the command or text line at the start of `bytes`. */
function getTokenLength(bytes: Buffer): number {
  const controlIndex = bytes.findIndex(byte => byte < SPACE);
  if (bytes[controlIndex] === LINE_FEED) {
    return controlIndex + 1;
  }
  const prefix = getCommandPrefix(bytes);
  if (prefix === QR_COMMAND) {
    return 5 + bytes.readUInt16LE(3);
  }
  if (prefix in COMMAND_LENGTHS) {
    return COMMAND_LENGTHS[prefix];
  }
  throw new Error(`Unknown command or unterminated line at bytes ${prefix}`);
}

function splitTokens(bytes: Buffer): Buffer[] {
  if (bytes.length === 0) {
    return [];
  }
  const length = getTokenLength(bytes);
  return [bytes.subarray(0, length), ...splitTokens(bytes.subarray(length))];
}

function decodeQrCode(commands: Buffer[]): Printout['qrCode'] {
  const [moduleSize, errorCorrection, data, print] = [
    0x43, 0x45, 0x50, 0x51,
  ].map(functionCode =>
    commands.find(
      command =>
        getCommandPrefix(command) === QR_COMMAND && command[6] === functionCode,
    ),
  );
  if (!moduleSize || !errorCorrection || !data || !print) {
    return undefined;
  }
  return {
    payload: data.toString('utf8', 8),
    moduleSizeDots: moduleSize[7],
    errorCorrection: 'LMQH'[errorCorrection[7] - 0x30],
  };
}

function isCommand(token: Buffer): boolean {
  return token[0] < SPACE && token[0] !== LINE_FEED;
}

/** Interprets `bytes` as a printer does. Throws on a command that a badge does not need. */
export function decodeEscPos(bytes: Uint8Array): Printout {
  const tokens = splitTokens(Buffer.from(bytes));
  const commands = tokens.filter(isCommand);
  const isUtf8 = commands.some(
    command => command.toString('hex') === `${SELECT_ENCODING}ff`,
  );
  return {
    lines: tokens
      .filter(token => !isCommand(token))
      .map(line => line.subarray(0, -1).toString(isUtf8 ? 'utf8' : 'latin1')),
    commands: commands.map(getCommandPrefix),
    qrCode: decodeQrCode(commands),
  };
}
