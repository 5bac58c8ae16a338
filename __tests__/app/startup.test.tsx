import { readFileSync, writeFileSync } from 'fs';
import RNFS from 'react-native-fs';
import { screen } from '@testing-library/react-native';
import { finishOnboarding, openTab, tap, type } from '../support/actions';
import {
  closeApp,
  launch,
  openApp,
  restartApp,
  rows,
  setNow,
  sqlite,
  stay,
} from '../support/app';

const databasePath = () => `${RNFS.DocumentDirectoryPath}/data/travel.sqlite`;

test('onboarding stores the acceptance and answers, and shows only once', async () => {
  setNow('2027-01-06');
  await openApp();
  await finishOnboarding({ home: 'Canada' });
  const { store } = await restartApp();

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  expect(store.getState().settings).toMatchObject({
    homeCountry: 'CA',
    disclaimerAcceptedAt: new Date(Date.now()).toISOString(),
  });
  expect(store.getState().ukAnswers).toEqual({ 2026: false });
});

test('onboarding names the three tax years and needs both answers', async () => {
  setNow('2027-01-06');
  await openApp();
  await tap('Get started');
  await tap('I understand and accept');
  await tap('Continue');

  expect(
    screen.getByText(
      'Were you UK tax resident in 2023/24, 2024/25 or 2025/26?',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Choose your home country.')).toBeOnTheScreen();
  expect(screen.getByText('Choose an answer.')).toBeOnTheScreen();
});

test('a database that will not open is left alone, and Retry reads it later', async () => {
  await launch({ stays: [stay('FR', '2026-12-01', '2026-12-10')] });
  await closeApp();
  const whole = readFileSync(databasePath());
  const damaged = Buffer.concat([Buffer.alloc(100, 7), whole.subarray(100)]);
  writeFileSync(databasePath(), damaged);

  const { store } = await openApp();
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  expect(readFileSync(databasePath()).equals(damaged)).toBe(true);

  writeFileSync(databasePath(), whole);
  await tap('Retry');
  expect(store.getState().stays).toHaveLength(1);
});

test('a database from a newer release is refused', async () => {
  await launch();
  sqlite().pragma('user_version = 99');
  await restartApp();
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('"Delete all data" needs the typed word, then leaves no row or flag', async () => {
  await launch({
    stays: [stay('FR', '2026-12-01', null, { note: 'at the old mill' })],
  });
  await openTab('Settings');
  await tap('Delete all data');
  expect(
    screen.getByRole('button', { name: 'Delete everything' }),
  ).toBeDisabled();
  await type('Type DELETE to confirm', 'delete');
  await tap('Delete everything');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  const tables = rows("SELECT name FROM sqlite_master WHERE type = 'table'");
  expect(tables.flatMap(({ name }) => rows(`SELECT * FROM ${name}`))).toEqual(
    [],
  );
  expect(require('react-native-mmkv').__values.size).toBe(0);
  expect(readFileSync(databasePath()).includes('old mill')).toBe(false);
});
