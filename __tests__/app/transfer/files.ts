import { openTab, tap, type } from '../../support/actions';

export const shared = () => require('react-native-share').__shared();

export function willPick(bytes, name = 'trips.csv') {
  require('@react-native-documents/picker').__willPick({ name, bytes });
}

export async function openFromSettings(row) {
  await openTab('Settings');
  await tap(row);
}

/** From the Restore screen up to its review. */
export async function openBackup(bytes, passphrase) {
  willPick(bytes, 'travel-days-backup.json');
  await tap('Choose the backup file');
  await type('Passphrase', passphrase);
  await tap('Open backup');
}
