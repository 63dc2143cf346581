import { readServerConfig } from '../../../server/config';

test('uses the defaults for unset and empty variables', () => {
  expect(readServerConfig({ PORT: '' })).toEqual({
    DATABASE_PATH: 'data/gatelight.db',
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
    LOG_LEVEL: 'info',
  });
});

test.each([
  ['PUBLIC_URL', 'https://gate.example.com/', 'https://gate.example.com'],
  ['PUBLIC_URL', 'http://192.0.2.1:3000', 'http://192.0.2.1:3000'],
  ['HOST', '0.0.0.0', '0.0.0.0'],
  ['HOST', '::', '::'],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'true', 1],
  ['TRUST_PROXY', 'false', 0],
  ['TRUST_PROXY', 'loopback, 192.0.2.0/24', 'loopback, 192.0.2.0/24'],
])('reads %s=%s', (name, value, expected) => {
  expect(readServerConfig({ [name]: value })[name]).toBe(expected);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'gate.example.com'],
  ['PUBLIC_URL', 'https://gate.example.com/?a=1'],
  ['TRUST_PROXY', 'my-proxy'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => readServerConfig({ [name]: value })).toThrow(`Invalid ${name}`);
});
