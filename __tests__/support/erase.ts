import { openTab, tap, type } from './actions';

export async function deleteAllData() {
  await openTab('Settings');
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}
