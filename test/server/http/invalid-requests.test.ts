import { API_VERSION, API_VERSION_HEADER } from '../../../domain/api-errors';
import { MAX_JSON_BYTES } from '../../../domain/limits';
import { listMountedRoutes, resolveRoute } from '../support/mounted-routes';
import { startScenario, summarizeResponse } from '../support/scenario';

const LIST_FIELDS = [
  'checkIns',
  'items',
  'sessions',
  'ticketTypeIds',
  'eventIds',
  'reports',
];
const TEXT_FIELDS = ['name', 'email'];
const MAX_ERROR_BYTES = 2000;

/** Returns a JSON object that has valueJson in the fields that the routes read. */
function buildJsonObject(valueJson) {
  const members = [...LIST_FIELDS, ...TEXT_FIELDS].map(
    name => `"${name}":${valueJson}`,
  );
  return `{${members.join()}}`;
}

test.each([
  ['malformed JSON', '{"name": ', 400],
  ['null', 'null', 400],
  ['an array', '[]', 400],
  [
    'deeply nested arrays',
    buildJsonObject('['.repeat(50_000) + ']'.repeat(50_000)),
    400,
  ],
  [
    'deeply nested objects',
    buildJsonObject(`${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`),
    400,
  ],
  [
    'very long lists',
    buildJsonObject(JSON.stringify(Array(40_000).fill({}))),
    400,
  ],
  [
    'more than 1 MiB',
    JSON.stringify({ name: 'x'.repeat(MAX_JSON_BYTES) }),
    413,
  ],
])(
  'every route that reads a body refuses %s with a short error',
  async (_, body, expectedStatus) => {
    const scenario = await startScenario();
    const routes = listMountedRoutes(scenario.server.app.router).filter(
      route => /^(POST|PATCH)/.test(route) && route !== 'POST /auth/logout',
    );

    for (const route of routes) {
      const { status, bytes } = await scenario.owner.request(
        ...resolveRoute(route, scenario),
        body,
      );

      expect({
        route,
        status,
        isShort: bytes.length < MAX_ERROR_BYTES,
      }).toEqual({ route, status: expectedStatus, isShort: true });
    }
  },
);

test.each([
  ['a corrupt gzip body', { 'content-encoding': 'gzip' }],
  ['an unknown content encoding', { 'content-encoding': 'unknown' }],
  [
    'an unknown charset',
    { 'content-type': 'application/json; charset=unknown' },
  ],
  ['a body that is not JSON', { 'content-type': 'text/plain' }],
])('refuses %s', async (_, headers) => {
  const { owner, eventPath } = await startScenario();

  const response = await owner.request('PATCH', eventPath, '{}', { headers });

  expect(summarizeResponse(response)).toBe('400 invalid_request');
});

test('the error message names the parameter and its value', async () => {
  const { owner, eventPath } = await startScenario();

  const { body } = await owner.request('PATCH', eventPath, {
    timezone: 'Mars/Olympus',
  });

  expect(body.error.message).toContain('timezone = "Mars/Olympus"');
});

test.each([
  ['/health', '200'],
  ['/unknown', '404 not_found'],
  ['/events/not-a-uuid', '403 access_revoked'],
  ['/events/%E0%A4%A', '400 invalid_request'],
])(
  'GET %s answers %s with the API and security headers',
  async (path, expectedSummary) => {
    const { owner } = await startScenario();

    const response = await owner.request('GET', path);

    expect(summarizeResponse(response)).toBe(expectedSummary);
    expect(response.headers).toMatchObject({
      [API_VERSION_HEADER]: API_VERSION,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  },
);
