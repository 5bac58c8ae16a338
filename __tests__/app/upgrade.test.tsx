import { act, fireEvent, screen } from '@testing-library/react-native';
import { readTravelRecord } from '../../src/services/database';
import { openTab, tap } from '../support/actions';
import {
  comeBackAt,
  fillDatabase,
  launch,
  restartApp,
  setNow,
  settle,
} from '../support/app';
import { deleteAllData } from '../support/erase';
import { mockStore } from '../support/turbo-modules';

const BUY = 'Buy for €9.99';
const FREE = { isPro: false, proLicenseKey: null, proCheckedAt: null };
const CACHED = {
  isPro: true,
  proLicenseKey: 'local',
  proCheckedAt: '2026-12-01T09:00:00.000Z',
};
const justChecked = () => ({
  ...CACHED,
  proCheckedAt: new Date(Date.now()).toISOString(),
});

/** On disk and in the running app alike. */
async function expectUpgrade({ services, store }, expected) {
  const { settings } = await readTravelRecord(services.database);
  expect(settings).toMatchObject(expected);
  expect(store.getState().settings).toMatchObject(expected);
}

async function openSheet() {
  await openTab('Settings');
  await tap(/^Upgrade/);
}

async function storeAnnounces(holding) {
  act(() => mockStore.announce(holding));
  await settle();
}

test('buying upgrades for good, and finishes the purchase', async () => {
  const app = await launch();
  await openSheet();
  screen.getByText('Unlimited custom rules');
  screen.getByText('Travel-history exports');
  await tap(BUY);

  screen.getByText('Thank you');
  expect(screen.queryByRole('button', { name: BUY })).toBeNull();
  expect(mockStore.account.finished).toBe(true);
  expect(await app.services.flags.get('cachedIsPro')).toBe(true);
  await tap('Done');
  screen.getByRole('button', { name: /^Upgrade, Owned/ });

  mockStore.set({ network: 'offline' });
  await expectUpgrade(await restartApp(), justChecked());
});

test.each([
  [{ outcome: 'cancelled' }, 'Nothing was charged.'],
  [{ outcome: 'failed' }, 'The store could not complete that'],
  [{ network: 'offline' }, 'The store cannot be reached'],
])('a checkout with %j says so, and can be tried again', async (how, words) => {
  const app = await launch();
  await openSheet();
  mockStore.set(how);
  await tap(BUY);
  screen.getByText(words);
  await expectUpgrade(app, FREE);

  mockStore.reset();
  await tap(BUY);
  expect(screen.queryByText(words)).toBeNull();
  await expectUpgrade(app, justChecked());
});

test('a double tap opens one checkout', async () => {
  await launch();
  await openSheet();
  const checkout = jest.spyOn(mockStore, 'checkout');
  const buy = screen.getByRole('button', { name: BUY });
  act(() => {
    fireEvent.press(buy);
    fireEvent.press(buy);
  });
  await settle();
  expect(checkout).toHaveBeenCalledTimes(1);
});

test('a pending purchase unlocks when the store announces it', async () => {
  mockStore.set({ outcome: 'pending' });
  const app = await launch();
  await openSheet();
  await tap(BUY);
  screen.getByText('Waiting for the payment');
  await expectUpgrade(app, FREE);

  await storeAnnounces('purchased');
  screen.getByText('Thank you');
  await expectUpgrade(app, justChecked());
});

test('a purchase that completed in the background unlocks on return', async () => {
  mockStore.set({ holding: 'pending' });
  const app = await launch();
  await expectUpgrade(app, FREE);

  mockStore.set({ holding: 'purchased' });
  await comeBackAt('2027-01-08');
  await expectUpgrade(app, justChecked());
  expect(mockStore.account.finished).toBe(true);
});

test('without a price there is nothing to buy, until the store is back', async () => {
  mockStore.set({ network: 'offline' });
  await launch();
  await openSheet();
  screen.getByText('No price from the store');
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();

  mockStore.set({ network: 'online' });
  await tap('Try again');
  screen.getByRole('button', { name: BUY });
});

test('offline keeps a cached upgrade, and the next launch checks it', async () => {
  mockStore.set({ holding: 'purchased', network: 'offline' });
  const app = await launch({ settings: CACHED });
  await openTab('Settings');
  await tap('Restore purchase');
  screen.getByText('The store cannot be reached');
  await expectUpgrade(app, CACHED);

  mockStore.set({ network: 'online' });
  setNow('2027-01-09');
  await expectUpgrade(await restartApp(), justChecked());
});

test('launch does not wait for a slow store', async () => {
  let answer;
  jest
    .spyOn(mockStore, 'listPurchases')
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  const app = await launch({ settings: CACHED });
  await openTab('Settings');
  screen.getByRole('button', { name: /^Upgrade, Owned/ });
  await expectUpgrade(app, CACHED);

  await act(async () => answer([]));
  await settle();
  await expectUpgrade(app, { isPro: false });
});

test('a refund takes the upgrade away', async () => {
  mockStore.set({ holding: 'purchased' });
  const app = await launch({ settings: CACHED });
  await storeAnnounces('nothing');

  await expectUpgrade(app, { isPro: false, proLicenseKey: null });
  expect(await app.services.flags.get('cachedIsPro')).toBe(false);
  await openSheet();
  screen.getByRole('button', { name: BUY });
});

test('after a reinstall, Restore brings the upgrade back', async () => {
  mockStore.set({ holding: 'purchased', network: 'offline' });
  const app = await launch();
  await expectUpgrade(app, FREE);

  mockStore.set({ network: 'online' });
  await openTab('Settings');
  await tap('Restore purchase');
  screen.getByText('Upgrade restored');
  await expectUpgrade(app, justChecked());
});

test('a buyer is upgraded again after "Delete all data"', async () => {
  mockStore.set({ holding: 'purchased' });
  const app = await launch({ settings: CACHED });
  await deleteAllData();
  screen.getByRole('button', { name: 'Get started' });
  await expectUpgrade(app, justChecked());
});

test('after "Delete all data" offline, the next check upgrades', async () => {
  mockStore.set({ holding: 'purchased', network: 'offline' });
  const app = await launch({ settings: CACHED });
  await deleteAllData();
  await expectUpgrade(app, FREE);

  mockStore.set({ network: 'online' });
  await comeBackAt('2027-01-08');
  await expectUpgrade(app, justChecked());
});

test('Restore says when the account has no upgrade', async () => {
  const app = await launch();
  await openSheet();
  await tap('Restore purchase');
  screen.getByText('No upgrade found');
  await expectUpgrade(app, FREE);
});

test('a payment on a full disk is not lost', async () => {
  const app = await launch();
  await openSheet();
  const freeSpace = fillDatabase('settings');
  await tap(BUY);
  screen.getByText(/^Not enough space.*You will not be charged again\.$/);
  await expectUpgrade(app, FREE);

  freeSpace();
  await tap('Restore purchase');
  await expectUpgrade(app, justChecked());
});
