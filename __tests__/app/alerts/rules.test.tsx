import { act, screen } from '@testing-library/react-native';
import { card, openTab, tap, type } from '../../support/actions';
import { ownRule, pending } from '../../support/alerts';
import {
  fillDatabase,
  launch,
  restartApp,
  rows,
  settle,
  stay,
} from '../../support/app';
import { addCountry, addRule, enterRule } from '../../support/rule-actions';
import { mockStore } from '../../support/turbo-modules';

const names = () => rows('SELECT name FROM rules').map(({ name }) => name);
const valueOf = label => screen.getByLabelText(label).props.value;
const rulesNamed = (...ids) => ids.map(id => ownRule({ id, name: id }));

async function choose(field, option) {
  await tap(new RegExp(`^${field}:`));
  await tap(new RegExp(`^${option}`), 'radio');
}

test('a watchlist needs only a name and its countries', async () => {
  await launch({
    stays: [stay('TH', '2026-12-30', '2027-01-03'), stay('LA', '2027-01-03')],
  });
  await openTab('Rules');
  await tap('Add a rule');
  await type('Name', "Asia'); --");
  for (const country of ['Thailand', 'Japan', 'Laos', 'Thailand']) {
    await addCountry(country);
  }
  await tap('Remove Japan');
  await tap('Save');
  expect(
    screen.getByText('Thailand, Laos: 183 days in a calendar year'),
  ).toBeOnTheScreen();

  await restartApp();
  expect(card('Asia')).toContain('177 days until 183');
});

test("a custom rule does not inherit the watchlist's 183", async () => {
  await launch();
  await openTab('Rules');
  await tap('Add a rule');
  await tap(/^Custom/, 'radio');
  expect(valueOf('Limit in days')).toBe('');
  await tap(/^Watchlist/, 'radio');
  expect(valueOf('Limit in days')).toBe('183');
});

test('a value out of range gets an error that names the range', async () => {
  await launch();
  await enterRule('', '367', '91');
  await choose('Window', 'Rolling');
  await tap('Save');
  for (const range of ['1 to 60', '1 to 366\\.', '0 to 90', '1 to 3660']) {
    expect(screen.getByText(new RegExp(range))).toBeOnTheScreen();
  }
  expect(names()).toEqual([]);
});

test('an error goes when another field mends it', async () => {
  await launch();
  await enterRule('Visa', '180');
  await choose('Window', 'Rolling');
  await type('Window in days', '90');
  await tap('Save');
  expect(screen.getByText(/longer than the limit/)).toBeOnTheScreen();
  await type('Limit in days', '30');
  expect(screen.queryAllByText(/longer than|Check the/).length).toBe(0);

  await type('Window in days', '');
  await choose('Window', 'Fixed');
  await type('Start date', '2027-03-01');
  await type('End date', '2027-08-31');
  expect(screen.queryByText(/Check the fields/)).toBeNull();
  await tap('Save');
  expect(
    screen.getByText('Thailand: 30 days, 1 Mar to 31 Aug 2027'),
  ).toBeOnTheScreen();
});

test('editing a rule moves its alerts, and deleting it cancels them', async () => {
  await launch({
    stays: [stay('TH', '2027-01-01')],
    rules: [ownRule({ windowType: 'rolling', rollingDays: 60 })],
  });
  await openTab('Rules');
  await tap(/^Open Thai visa/);
  await tap('Edit rule');
  await type('Limit in days', '30');
  await tap('Save');
  expect(pending()).toEqual([
    '2027-01-25 09:00 Thailand limit: 5 days left',
    '2027-01-30 09:00 Thailand limit: Limit reached',
  ]);

  await tap('Delete rule');
  await tap('Delete');
  expect(await screen.findByText(/^0 of 2 free rules/)).toBeOnTheScreen();
  expect([...names(), ...pending()]).toEqual([]);
});

test('leaving the editor asks before typed text is lost', async () => {
  await launch();
  await enterRule('Visa');
  await tap('Back');
  await tap('Keep editing');
  expect(valueOf('Name')).toBe('Visa');
});

test('the free limit holds when the upgrade is lost with the editor open', async () => {
  mockStore.set({ holding: 'purchased' });
  await launch({ rules: rulesNamed('One', 'Two') });
  await addRule('Three');
  await enterRule('Four');
  act(() => mockStore.announce('nothing'));
  await settle();
  await tap('Save');
  expect(screen.getByText('Unlimited custom rules')).toBeOnTheScreen();
  expect(names()).toEqual(['One', 'Two', 'Three']);
  await tap('Close');
  expect(valueOf('Name')).toBe('Four');
});

test('after a lost upgrade, rules keep counting and can be edited', async () => {
  await launch({
    stays: [stay('TH', '2027-01-01')],
    rules: rulesNamed('One', 'Two', 'Three'),
  });
  expect(pending()).toContain('2027-01-15 09:00 Thailand limit: 5 days left');
  expect(pending().filter(line => line.startsWith('2027'))).toHaveLength(6);
  await openTab('Rules');
  await tap(/^Open Three/);
  await tap('Edit rule');
  await type('Name', 'Third');
  await tap('Save');
  expect(names()).toEqual(['One', 'Two', 'Third']);
});

test('a rule that a full database refuses is kept in the editor, and nothing changes', async () => {
  await launch({ rules: [ownRule()] });
  fillDatabase('rules');
  await addRule('Second');
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  expect(valueOf('Name')).toBe('Second');

  await restartApp();
  await openTab('Rules');
  expect(screen.getByText(/^1 of 2 free rules/)).toBeOnTheScreen();
  expect(names()).toEqual(['Thai visa']);
});

test('a switch that a full database refuses stays as it was', async () => {
  await launch();
  fillDatabase('rules');
  await openTab('Rules');
  await tap('Schengen 90/180', 'switch');
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Schengen 90/180' })).toBeChecked();
});
