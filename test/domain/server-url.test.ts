import { parseServerUrl } from '../../domain/server-url';

test.each([
  ['gate.example.com', 'https://gate.example.com'],
  [' HTTPS://Gate.Example.com/Api// ', 'https://gate.example.com/Api'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ['[::1]:3000', 'https://[::1]:3000'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  '',
  'https://',
  'ftp://example.com',
  'https://example.com@example.org',
  'https://example.com?query',
  'two words',
])('rejects "%s"', text => {
  expect(parseServerUrl(text)).toBeNull();
});
