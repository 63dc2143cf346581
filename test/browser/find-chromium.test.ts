import path from 'node:path';
import { findChromium } from '../../dev/launch-browser';

test('returns CHROMIUM_PATH if the file exists', () => {
  expect(findChromium({ CHROMIUM_PATH: __filename })).toBe(__filename);
});

test('rejects a CHROMIUM_PATH that does not exist', () => {
  const missingPath = path.join(__dirname, 'chromium');

  expect(() => findChromium({ CHROMIUM_PATH: missingPath })).toThrow(
    `CHROMIUM_PATH ${missingPath} does not exist`,
  );
});

test('names CHROMIUM_PATH if Chromium is not on PATH', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('set CHROMIUM_PATH');
});
