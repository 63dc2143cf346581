import { screen } from '@testing-library/react-native';
import formatOneState from '../fixtures/phone-storage/format-1-state.json';
import { FakeClock } from '../support/fake-clock';
import { MemoryStorage } from '../support/memory-storage';
import { createFakeAdapters } from './support/fake-adapters';
import { launchApp } from './support/launch-app';
import { pressButton, pressTab } from './support/user-actions';

describe('Redux state in storage format 1', () => {
  beforeEach(async () => {
    const adapters = {
      ...createFakeAdapters(new FakeClock(), ''),
      httpAdapter: () => Promise.reject(new Error('Network Error')),
      storage: new MemoryStorage(formatOneState),
    };
    await adapters.tokenStore.setTokens({
      accessToken: 'unused',
      refreshToken: 'unused',
    });
    launchApp({ adapters });
  });

  test('opens with its settings', async () => {
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Theme' })).toHaveTextContent(
      /Light/,
    );
  });

  test('opens with its active session', async () => {
    await pressButton('Harbor Summit');

    expect(screen.getByRole('radio', { name: 'VIP lounge' })).toBeChecked();
  });

  test('opens with its last dashboard', async () => {
    await pressButton('Harbor Summit');
    await pressTab('Dashboard');

    expect(
      await screen.findByText('Last refreshed at 10:00'),
    ).toBeOnTheScreen();
  });
});
