import { createHash, randomInt } from 'node:crypto';

const ALPHANUMERIC_CHARACTERS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SECRET_LENGTH = 32;

export function generateRandomText(
  length: number,
  alphabet = ALPHANUMERIC_CHARACTERS,
): string {
  let text = '';
  while (text.length < length) {
    text += alphabet[randomInt(alphabet.length)];
  }
  return text;
}

/** Returns a token, invite code or API key with 190 random bits. */
export function generateSecret(): string {
  return generateRandomText(SECRET_LENGTH);
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
