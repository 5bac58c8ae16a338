import { act, screen } from '@testing-library/react-native';
import Biometrics from 'react-native-biometrics';
import { isoOf, parseIso } from '../../src/core/calendar';
import { saveSettings } from '../../src/redux/thunks/settings-thunks';
import { openTab, tap, type } from '../support/actions';
import { phone } from '../support/alerts';
import { restartApp, rows, settle } from '../support/app';
import {
  PASSPORT,
  addDocument,
  enterDocument,
  everythingMounted,
  openDocument,
  openVault,
} from '../support/vault';

test.each(['fail', 'cancel'])(
  'acceptance 9: a check that ends in "%s" shows no document data and offers Retry',
  async answer => {
    await openVault();
    await addDocument();
    const { store } = await restartApp();

    Biometrics.__answer(answer);
    await openTab('Vault');
    expect(screen.getByText('The vault is still locked')).toBeVisible();
    expect(everythingMounted() + JSON.stringify(store.getState())).not.toMatch(
      /Blue passport|PA4471908|14 May|2031/,
    );

    Biometrics.__answer('pass');
    await tap('Retry');
    expect(screen.getByText('Blue passport')).toBeVisible();
    expect(everythingMounted()).toContain('Blue passport');
  },
);

const TODAY = parseIso('2027-01-06');
const expiringIn = days => ({
  ...PASSPORT,
  'Expiry date': isoOf(TODAY + days),
});
const nineOn = date => new Date(`${date}T09:00`).getTime();
const pendingTimes = () =>
  phone
    .__pending()
    .map(({ at }) => at)
    .sort((a, b) => a - b);

test('acceptance 10: a passport expiring in 200 days has an alert 180 days before', async () => {
  await openVault();
  await addDocument(expiringIn(200));

  const alert = phone.__pending().find(({ at }) => at === nineOn('2027-01-26'));
  expect(alert.title).toBe('Your passport has under six months left');
  expect(alert.body).toContain('25 Jul 2027');
  expect(JSON.stringify(phone.__pending())).not.toMatch(
    /Blue passport|PA4471908/,
  );
  expect(rows("SELECT id FROM scheduled_alerts WHERE level = '180'")).toEqual([
    { id: alert.id },
  ]);
});

test('a passport with 100 days left still gets its later alerts', async () => {
  await openVault();
  await addDocument(expiringIn(100));
  expect(pendingTimes()).toEqual(
    ['2027-01-16', '2027-03-17', '2027-04-09'].map(nineOn),
  );
});

test('the passport flag brings the 180-day alert, whatever the lead days', async () => {
  await openVault({ settings: { docLeadDays: [7] } });
  await enterDocument(expiringIn(200));
  await tap(/^Type/);
  await tap('Other', 'radio');
  await tap('Save');
  expect(pendingTimes()).toEqual([nineOn('2027-07-18')]);

  await openDocument();
  await tap(/^Counts as a passport/, 'switch');
  await tap('Save');
  expect(pendingTimes()).toEqual(['2027-01-26', '2027-07-18'].map(nineOn));
});

test('editing a document reschedules its alerts, and deleting cancels them', async () => {
  await openVault();
  await addDocument(expiringIn(200));
  await openDocument();
  await type('Expiry date', '2027-01-20');
  await tap('Save');
  expect(pendingTimes()).toEqual([nineOn('2027-01-13')]);

  await openDocument();
  await tap('Delete document');
  await tap('Delete');
  expect(pendingTimes()).toEqual([]);
});

test('alerts are rescheduled while the vault is locked', async () => {
  await openVault();
  await addDocument(expiringIn(200));
  const { store } = await restartApp();
  await act(() => store.dispatch(saveSettings({ docLeadDays: [1] })));
  await settle();
  expect(store.getState().vault.isOpen).toBe(false);
  expect(pendingTimes()).toEqual(['2027-01-26', '2027-07-24'].map(nineOn));
});
