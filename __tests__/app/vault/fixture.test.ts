// The fixture is rows, files and a throwaway key as release 1.0 wrote them,
// with the PDF in 256-byte chunks to keep it small. Never write it again:
// add a new one beside it when a format changes.
import fs from 'fs';
import { join } from 'path';
import { screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { MIGRATIONS } from '../../../src/services/database/migrations';
import { keychain, tables } from '../../fixtures/vault-v1/stored.json';
import { tap } from '../../support/actions';
import {
  PHOTO,
  attachmentNames,
  filesHolding,
  openDocument,
  openVault,
} from '../../support/vault';

async function installFixture() {
  const data = `${RNFS.DocumentDirectoryPath}/data`;
  fs.cpSync(join(__dirname, '../../fixtures/vault-v1/files'), `${data}/vault`, {
    recursive: true,
  });
  const database = new Database(`${data}/travel.sqlite`);
  database.exec([...MIGRATIONS[0], 'PRAGMA user_version = 1'].join(';'));
  for (const [table, rows] of Object.entries(tables)) {
    const columns = Object.keys(rows[0]);
    const insert = database.prepare(
      `INSERT INTO ${table} (${columns}) VALUES (${columns.map(
        name => `@${name}`,
      )})`,
    );
    rows.forEach(row => insert.run(row));
  }
  database.close();
  await Keychain.setGenericPassword('vault', keychain.password, keychain);
}

it('opens, whole, a vault written by release 1.0', async () => {
  await installFixture();
  await openVault();
  await openDocument('Blue passport. Ireland');

  for (const [label, text] of Object.entries({
    'Document number': 'PA4471908',
    'Issue date': '2021-05-14',
    'Expiry date': '2031-05-14',
    Notes: 'Spare copy with Zoë',
  })) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }
  expect(attachmentNames()).toEqual(['scan.pdf', 'page.jpg']);
  await tap(/^View scan.pdf/);
  expect(await screen.findByText('Page 1 of 3')).toBeVisible();
  await tap('Back');
  await tap(/^View page.jpg/);
  expect(filesHolding(PHOTO)).toHaveLength(1);
});
