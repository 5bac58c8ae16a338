import notifee, * as phoneAlerts from '@notifee/react-native';
import { screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { openTab, tap } from '../../support/actions';
import { fillDatabase, restartApp, rows } from '../../support/app';
import { deleteAllData } from '../../support/erase';
import {
  attachPhoto,
  enterDocument,
  filesHolding,
  openDocument,
  openVault,
  sealedFiles,
} from '../../support/vault';

let sealed;

beforeEach(async () => {
  await openVault();
  await enterDocument();
  await attachPhoto();
  await tap('Save');
  [{ sealed }] = rows('SELECT sealed FROM documents');
});

function expectNothingLeft() {
  expect(Keychain.__items()).toEqual([]);
  expect(RNFS.__allFiles()).toEqual([expect.stringMatching(/\.sqlite$/)]);
  expect(filesHolding(sealed)).toEqual([]);
  expect(phoneAlerts.__pending()).toEqual([]);
}

test('"Delete all data" takes the key, every file and every alert', async () => {
  expect(phoneAlerts.__pending()).not.toEqual([]);
  await deleteAllData();
  expectNothingLeft();
});

const failOnce = (library, call) => error =>
  jest.spyOn(library, call).mockRejectedValueOnce(error);

describe.each([
  ['the key', Keychain.__failNextDelete],
  ['a file', failOnce(RNFS, 'unlink')],
  ['the alerts', failOnce(notifee, 'cancelAllNotifications')],
])('when deleting %s fails', (_, failWith) => {
  beforeEach(async () => {
    failWith(new Error('Busy'));
    await deleteAllData();
  });

  it('says so, and a second try finishes', async () => {
    expect(screen.getByText(/Busy/)).toBeVisible();
    await tap('Delete everything');
    expectNothingLeft();
  });

  it('leaves no document or alert for the next launch', async () => {
    await restartApp();
    expect(phoneAlerts.__pending()).toEqual([]);
    expect(sealedFiles()).toEqual([]);
    expect(filesHolding(sealed)).toEqual([]);
  });
});

test('when the rows cannot be deleted, the key and files stay', async () => {
  fillDatabase('documents', 'DELETE');
  await deleteAllData();
  expect(screen.getByText(/^Not enough space/)).toBeVisible();

  await restartApp();
  await openTab('Vault');
  await openDocument();
  await tap(/^View page.jpg/);
  expect(screen.getByTestId('photo')).toBeVisible();
});
