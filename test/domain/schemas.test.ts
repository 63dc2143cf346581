import { randomUUID } from 'node:crypto';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import {
  accountEmailSchema,
  newPasswordSchema,
} from '../../domain/schemas/account';
import { diagnosticReportSchema } from '../../domain/schemas/anonymous-data';
import { updateAttendeeSchema } from '../../domain/schemas/attendee';
import { checkInBatchSchema } from '../../domain/schemas/check-in';
import {
  emailSchema,
  idSchema,
  timestampSchema,
} from '../../domain/schemas/common';
import { createEventSchema } from '../../domain/schemas/event';
import { importQuerySchema } from '../../domain/schemas/import';
import { inviteSchema } from '../../domain/schemas/team';
import { buildEvent, buildTicketType } from '../support/server-fixtures';

const id = randomUUID();

test('an id is converted to lowercase', () => {
  expect(idSchema.parse(id.toUpperCase())).toBe(id);
});

describe('a timestamp', () => {
  test.each([
    '2027-02-10T15:42:00Z',
    '2027-02-10T10:42:00-05:00',
    '2027-02-10T15:42:00.000400Z',
  ])('%s is normalized to UTC with milliseconds', text => {
    expect(timestampSchema.parse(text)).toBe('2027-02-10T15:42:00.000Z');
  });

  test.each([
    '2027-02-10T15:42:00',
    '2027-02-30T15:42:00Z',
    '9999-12-31T23:59:59-05:00',
  ])('%s is rejected', text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  });
});

test.each([
  ["o'brien+gate@example.com", true],
  ['józef@żółw.example', true],
  ['ada@example', false],
  ['ada@example.com,bob@example.com', false],
])('the validity of the email address %s is %s', (text, expected) => {
  expect(emailSchema.safeParse(text).success).toBe(expected);
});

test('an account email address is trimmed and converted to lowercase', () => {
  expect(accountEmailSchema.parse(' Ada@Example.COM ')).toBe('ada@example.com');
});

test('a new password has 10 to 200 characters', () => {
  const lengths = [9, 10, 200, 201].filter(
    length => newPasswordSchema.safeParse('x'.repeat(length)).success,
  );

  expect(lengths).toEqual([10, 200]);
});

test('an attendee update clears a blank field and omits an absent one', () => {
  expect(updateAttendeeSchema.parse({ email: ' ' })).toEqual({ email: null });
});

describe('a check-in batch', () => {
  test('that is too long is rejected before its items are checked', () => {
    const checkIns = Array(MAX_BATCH_SIZE + 1).fill({});

    expect(
      checkInBatchSchema.safeParse({ checkIns }).error?.issues,
    ).toMatchObject([{ code: 'too_big' }]);
  });

  test.each([[[]], [null], [undefined], ['text'], [7]])(
    'of %j is rejected',
    checkIns => {
      expect(checkInBatchSchema.safeParse({ checkIns }).success).toBe(false);
    },
  );
});

test.each([
  [
    'endsAt',
    { startsAt: '2027-02-10T10:00:00-05:00', endsAt: '2027-02-10T14:00:00Z' },
  ],
  ['timezone', { timezone: 'New York' }],
  ['ticketTypes', { ticketTypes: Array(2).fill(buildTicketType()) }],
])('an event reports an error in %s at that field', (field, overrides) => {
  const { error } = createEventSchema.safeParse(buildEvent(id, overrides));

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

test.each([
  ['supervisor', true, true],
  ['supervisor', undefined, false],
  ['volunteer', true, false],
])(
  'the validity of a %s invite with no eventIds and allEvents %s is %s',
  (role, allEvents, expected) => {
    const invite = { id, inviteEmail: 'ada@example.com', eventIds: [] };

    expect(inviteSchema.safeParse({ ...invite, role, allEvents }).success).toBe(
      expected,
    );
  },
);

test('an import query reads an empty column entry as null', () => {
  expect(importQuerySchema.parse({ columns: 'name,,email' })).toEqual({
    dryRun: false,
    columns: ['name', null, 'email'],
  });
});

test('a crash report drops an error message', () => {
  const report = diagnosticReportSchema.parse({
    type: 'crash',
    source: 'global_handler',
    appVersion: '1.0.0',
    operatingSystem: 'iOS 18',
    errorName: 'TypeError',
    stackFrames: [],
    message: 'Ada Lovelace',
  });

  expect(report).not.toHaveProperty('message');
});
