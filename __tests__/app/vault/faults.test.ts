import fs from 'fs';
import { dirname } from 'path';
import { screen } from '@testing-library/react-native';
import RNFS from 'react-native-fs';
import { openTab, tap, type } from '../../support/actions';
import {
  closeApp,
  fillDatabase,
  openApp,
  restartApp,
  rows,
  sqlite,
} from '../../support/app';
import {
  PHOTO,
  addDocument,
  attachPdf,
  attachPhoto,
  attachmentNames,
  enterDocument,
  filesHolding,
  openDocument,
  openVault,
  sealedFiles,
} from '../../support/vault';

const stored = () => ({
  documents: rows('SELECT * FROM documents'),
  attachments: rows('SELECT * FROM attachments'),
  files: sealedFiles(),
});
const expectNoSpace = () =>
  expect(screen.getByText(/^Not enough space/)).toBeVisible();

let app;
let before;

beforeEach(async () => {
  app = await openVault();
  await enterDocument();
  await attachPhoto({ name: 'old' });
  await tap('Save');
  before = stored();
  await openDocument();
});

async function changeEverything() {
  await type('Title', 'Red passport');
  await tap('Move or remove old');
  await tap('Remove');
  await attachPhoto({ name: 'new' });
}

describe.each([
  ['documents', 'UPDATE'],
  ['attachments', 'INSERT'],
])('when the database is full at %s', (table, event) => {
  let freeSpace;

  beforeEach(async () => {
    await changeEverything();
    freeSpace = fillDatabase(table, event);
    await tap('Save');
    expectNoSpace();
  });

  it('a restart finds the state wholly old', async () => {
    await restartApp();
    expect(stored()).toEqual(before);
  });

  it('a second Save, with room, makes it wholly new', async () => {
    freeSpace();
    await tap('Save');
    await restartApp();
    await openTab('Vault');
    await openDocument('Red passport');
    expect(attachmentNames()).toEqual(['new']);
    expect(sealedFiles()).toHaveLength(1);
    await tap(/^View new/);
    expect(filesHolding(PHOTO)).toHaveLength(1);
  });
});

it('a delete that fails keeps the files', async () => {
  fillDatabase('documents', 'DELETE');
  await tap('Delete document');
  await tap('Delete');
  expectNoSpace();
  await restartApp();
  expect(stored()).toEqual(before);
});

it.each([
  ['is full', () => RNFS.__setFreeSpace(0)],
  ['fills at the second chunk', () => RNFS.__fillUpAfter(1.5 * 1024 * 1024)],
])('an attachment leaves nothing when the disk %s', async (_, fill) => {
  fill();
  await attachPdf(Buffer.alloc(3 * 1024 * 1024, 'visa scan'));
  await screen.findByText(/^Not enough space/);
  expect(attachmentNames()).toEqual(['old']);
  expect(filesHolding('visa scan')).toEqual([]);
  expect(stored()).toEqual(before);
  await restartApp();
  expect(stored()).toEqual(before);
});

it('a full disk is not taken for a corrupt file', async () => {
  RNFS.__setFreeSpace(0);
  await tap(/^View old/);
  expectNoSpace();
  expect(screen.queryByText('Remove this file')).toBeNull();
  RNFS.__setFreeSpace(2 ** 30);
  await tap('Retry');
  expect(screen.getByTestId('photo')).toBeVisible();
});

it('a launch deletes what a killed app left, and nothing else', async () => {
  const id = '0b1f6c1e-7a44-4b0e-9d57-3f2f6a8f9c10';
  const data = `${RNFS.DocumentDirectoryPath}/data`;
  const others = `${RNFS.CachesDirectoryPath}/another-library`;
  const leftovers = [
    `${data}/vault/${id}`,
    `${data}/vault/${id}.part`,
    `${RNFS.CachesDirectoryPath}/viewing/${id}.pdf`,
    `${RNFS.CachesDirectoryPath}/${id}/picked`,
    `${RNFS.CachesDirectoryPath}/rn_image_picker_lib_temp_${id}.jpg`,
    `${RNFS.TemporaryDirectoryPath}${id.toUpperCase()}.jpg`,
    `${RNFS.TemporaryDirectoryPath}app.bundle-Inbox/scan.pdf`,
  ];
  await closeApp();
  for (const file of [...leftovers, others]) {
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(file, 'left behind');
  }
  await openApp();
  expect(filesHolding('left behind')).toEqual([others]);
  expect(stored()).toEqual(before);
});

it('a lock stops a decryption midway', async () => {
  await attachPdf(Buffer.alloc(3 * 1024 * 1024, 'visa scan'));
  await screen.findByText('scan.pdf');
  await tap('Save');
  const [{ id }] = rows("SELECT id FROM attachments WHERE kind = 'pdf'");
  const { attachments, lock } = app.services.vault;
  await expect(attachments.open(id, lock)).rejects.toThrow();
  expect(filesHolding('visa scan')).toEqual([]);
});

it("a row holding another's ciphertext does not take the list down", async () => {
  await tap('Back');
  await addDocument({ Title: 'Second' });
  sqlite()
    .prepare('UPDATE documents SET sealed = ?')
    .run(before.documents[0].sealed);
  await tap('Lock the vault');
  await tap('Unlock');
  expect(screen.getByText('Blue passport')).toBeVisible();
  expect(screen.getByText('Damaged entry')).toBeVisible();
});
