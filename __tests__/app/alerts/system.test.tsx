import { Linking } from 'react-native';
import { act, screen } from '@testing-library/react-native';
import { finishOnboarding, openTab, tap } from '../../support/actions';
import { delivered, ownRule, pending, phone } from '../../support/alerts';
import {
  closeApp,
  comeBackAt,
  launch,
  openApp,
  rows,
  setNow,
  settle,
  sqlite,
  stay,
} from '../../support/app';

const banner = () => screen.queryByText('Alerts are off');

async function tapNotification(notification) {
  act(() => phone.__tap(notification));
  await settle();
}

/** A visa that expires on 15 May. Alerts never read the sealed part. */
async function launchWithVisa(options) {
  await launch(options);
  sqlite().exec(`INSERT INTO documents
    (id, type, is_passport, expiry_date, sealed, created_at)
    VALUES ('visa', 'visa', 0, '2027-05-15', '', '2027-01-01T00:00:00.000Z')`);
  await comeBackAt(Date.now());
}

test('nothing is written before onboarding, which asks for permission', async () => {
  phone.__set({ permission: 'unasked' });
  setNow('2027-01-06');
  await openApp();
  await comeBackAt('2027-01-07');
  expect(sqlite().prepare('SELECT total_changes() AS n').get().n).toBe(0);
  await finishOnboarding({ alerts: 'Allow notifications' });
  await screen.findByRole('tab', { name: 'Dashboard' });
  expect(banner()).toBeNull();
});

test('the banner asks first, and opens the system settings after a refusal', async () => {
  phone.__set({ permission: 'unasked', answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch();
  await tap('Turn on alerts');
  expect(openSettings).not.toHaveBeenCalled();
  await tap('Turn on alerts');
  expect(openSettings).toHaveBeenCalledTimes(1);

  expect(banner()).toBeOnTheScreen();
  phone.__set({ permission: 'granted' });
  await comeBackAt('2027-01-06T12:05');
  expect(banner()).toBeNull();
});

test.each(['open', 'closed'])(
  'a tap opens its rule when the app is %s',
  async state => {
    await launch({ stays: [stay('TH', '2027-01-01')], rules: [ownRule()] });
    setNow('2027-01-15');
    const [warning] = phone.__delivered();
    expect(JSON.stringify(warning)).not.toContain('Thai visa');
    if (state === 'closed') {
      await closeApp();
      phone.__tap(warning);
      await openApp();
    } else {
      await tapNotification(warning);
    }
    expect(await screen.findByText('Edit rule')).toBeOnTheScreen();
    await tap('Back');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  },
);

test('a tap opens the vault for a document, and nothing for a deleted rule', async () => {
  await launchWithVisa();
  await tapNotification({ data: { sourceType: 'rule', sourceId: 'gone' } });
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  await tap(/^Schengen/);
  await tapNotification(phone.__pending()[0]);
  expect(screen.getByRole('tab', { name: 'Vault' })).toBeSelected();
});

test('document alerts follow the lead days and their switch', async () => {
  await launchWithVisa();
  await openTab('Settings');
  await tap(/^Days before expiry/);
  await tap('30 days before', 'checkbox');
  await tap('On the day', 'checkbox');
  await tap('Close');
  expect(pending()).toEqual([
    '2027-02-14 09:00 Your visa expires in 90 days',
    '2027-05-08 09:00 Your visa expires in 7 days',
    '2027-05-15 09:00 Your visa expires today',
  ]);
  await tap('Document alerts', 'switch');
  expect([...pending(), ...rows('SELECT * FROM scheduled_alerts')]).toEqual([]);
});

test('a document alert is not repeated when the clock goes back past 09:00', async () => {
  await launchWithVisa();
  await comeBackAt('2027-02-14T10:00');
  await comeBackAt('2027-02-14T04:00');
  await comeBackAt('2027-02-20');
  expect(delivered()).toEqual([
    '2027-02-14 09:00 Your visa expires in 90 days',
  ]);
});

test('blocked document alerts are made up for with one that is up to date', async () => {
  phone.__set({ permission: 'denied' });
  await launchWithVisa();
  await comeBackAt('2027-04-20');
  phone.__set({ permission: 'granted' });
  await comeBackAt('2027-04-25');
  await comeBackAt('2027-04-26');
  expect(delivered()).toEqual([
    '2027-04-25 12:00 Your visa expires in 20 days',
  ]);
});
