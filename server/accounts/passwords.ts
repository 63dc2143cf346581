import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** With BLOCK_SIZE and PARALLELIZATION, one hash uses 32 MiB for three passes. */
export const DEFAULT_SCRYPT_COST = 2 ** 15;
const BLOCK_SIZE = 8;
const PARALLELIZATION = 3;
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;
const KEY_BYTES = 32;
const SALT_BYTES = 16;

function deriveKey(
  password: string,
  salt: string,
  cost: number,
): Promise<Buffer> {
  const options = {
    cost,
    blockSize: BLOCK_SIZE,
    parallelization: PARALLELIZATION,
    maxmem: MAX_MEMORY_BYTES,
  };
  return new Promise((resolve, reject) => {
    // Keyboards differ in the Unicode form that they produce for accented letters.
    scrypt(password.normalize('NFC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** Returns `scrypt:<cost>:<salt>:<key>`. */
export async function hashPassword(
  password: string,
  cost: number,
): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const key = await deriveKey(password, salt, cost);
  return `scrypt:${cost}:${salt}:${key.toString('hex')}`;
}

export async function verifyPassword(
  password: string,
  passwordHash: string,
): Promise<boolean> {
  const [, cost, salt, expectedKey] = passwordHash.split(':');
  const key = await deriveKey(password, salt, Number(cost));
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
