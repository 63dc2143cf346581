import {
  NewerStorageFormatError,
  STORAGE_FORMAT_VERSION,
} from '../../src/services/storage/storage-format';
import formatOne from '../fixtures/phone-storage/format-1.json';
import { MemoryStorage, type StorageContents } from '../support/memory-storage';
import { TestPhone } from './test-phone';

const { account, qrPayloads, stores } = formatOne;
const { event, syncedAt } = JSON.parse(
  Object.values(stores['event-caches'])[0],
);

function createPhone(contents: StorageContents) {
  const phone = new TestPhone({
    serverUrl: account.serverUrl,
    event,
    timeMs: Date.parse(syncedAt),
    storage: new MemoryStorage(contents),
  });
  phone.isInAirplaneMode = true;
  return phone;
}

test('stores the format version at the first start', async () => {
  const phone = createPhone({});

  await phone.startApp();

  expect(phone.adapters.storage.getContents().format).toEqual({
    version: String(STORAGE_FORMAT_VERSION),
  });
});

test('refuses storage from a newer app and leaves it unchanged', async () => {
  const contents = {
    ...stores,
    format: { version: String(STORAGE_FORMAT_VERSION + 1) },
  };
  const phone = createPhone(contents);

  await expect(phone.startApp()).rejects.toThrow(NewerStorageFormatError);
  expect(phone.adapters.storage.getContents()).toEqual(contents);
});

describe('storage in format 1', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = createPhone(stores);
    await phone.adapters.tokenStore.setTokens({
      accessToken: 'unused',
      refreshToken: 'unused',
    });
    await phone.startApp();
    await phone.app.authService.restoreAccount(account);
    await phone.downloadEvent();
  });

  afterEach(() => phone.app.stopServices());

  test.each(['pending', 'acknowledged', 'blocked'] as const)(
    'opens with its %s record',
    status => {
      expect(phone.account.queue.getEntries(status)).toMatchObject([
        { eventId: event.id, checkIn: { action: 'in' } },
      ]);
    },
  );

  test('opens with the state of every ticket', () => {
    const statuses = Object.entries(qrPayloads).map(([label, qrPayload]) => [
      label,
      phone.scanTicket({ qrPayload }).status,
    ]);

    expect(Object.fromEntries(statuses)).toEqual({
      synced: 'duplicate',
      acknowledged: 'duplicate',
      pending: 'duplicate',
      blocked: 'valid',
      cancelled: 'invalid',
    });
  });

  test('opens with its counts', () => {
    expect(phone.services.eventView.getCounts()).toMatchObject({
      checkedInCount: 3,
      expectedCount: 4,
    });
  });
});
