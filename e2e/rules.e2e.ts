import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addStay,
  card,
  chooseTheme,
  control,
  finishOnboarding,
  openTab,
  see,
  tap,
  type,
} from './support/actions';
import { withPreview } from './support/browser';
import { inspect } from './support/inspect';

const DAY_MS = 86_400_000;

async function addCountry(page, country) {
  await tap(page, 'Add a country');
  await type(page, 'Search countries', country);
  await tap(page, country, 'radio');
}

async function chooseWindow(page, name) {
  await tap(page, /^Window:/);
  await tap(page, new RegExp(`^${name}`), 'radio');
}

for (const theme of ['Dark', 'Light']) {
  test(`rules, their alerts and alert settings: ${theme}`, () =>
    withPreview({ today: '2027-01-16' }, async page => {
      await finishOnboarding(page);
      await chooseTheme(page, theme);
      await openTab(page, 'Rules');
      await inspect(page, `rules-empty-${theme}`);

      await tap(page, 'Add a rule');
      await inspect(page, `rule-editor-${theme}`);
      await tap(page, /^Custom/, 'radio');
      await chooseWindow(page, 'Fixed');
      await tap(page, 'Save');
      await see(page, 'Enter a whole number from 1 to 366.');
      await inspect(page, `rule-editor-errors-${theme}`);
      await type(page, 'Name', 'Thai visa');
      await addCountry(page, 'Thailand');
      await type(page, 'Limit in days', '20');
      await chooseWindow(page, 'Rolling');
      await type(page, 'Window in days', '60');
      await type(page, 'Warn at days left', '5');
      await inspect(page, `rule-editor-filled-${theme}`);
      await tap(page, 'Save');

      await tap(page, 'Add a rule');
      await type(
        page,
        'Name',
        'Tax residence in the Balkans, all counted together',
      );
      await addCountry(page, 'Bosnia and Herzegovina');
      await addCountry(page, 'Montenegro');
      await tap(page, 'Save');
      await see(page, '2 of 2 free rules used');
      for (const name of [
        'Schengen 90/180',
        'US Substantial Presence',
        'UK Statutory Residence',
      ]) {
        await tap(page, name, 'switch');
        await page.getByRole('switch', { name, checked: false }).waitFor();
      }
      await inspect(page, `rules-${theme}`);
      await tap(page, 'Add a rule');
      await see(page, 'Unlimited custom rules');
      await tap(page, 'Close');

      await openTab(page, 'Dashboard');
      await addStay(page, 'Thailand', '2027-01-01');
      assert.match(await card(page, 'Thai visa'), /4 days left/);
      await see(page, 'Alerts are off');
      await inspect(page, `alerts-off-${theme}`);
      await tap(page, 'Turn on alerts');
      await see(page, 'Last safe day: 20 Jan 2027');
      await inspect(page, `alert-delivered-${theme}`);
      await tap(page, /^Notification: Thailand limit: 4 days left/);
      await tap(page, 'Delete rule');
      await inspect(page, `rule-delete-${theme}`);
      await tap(page, 'Cancel');

      await page.reload();
      await openTab(page, 'Settings');
      await tap(page, /^Days before expiry/);
      await tap(page, '14 days before', 'checkbox');
      await inspect(page, `lead-days-${theme}`);
      await tap(page, 'Close');
      await see(page, '180, 90, 30, 14, 7');
      const shown = page.getByRole('button', { name: /^Notification/ });
      assert.equal(await shown.count(), 0);

      await page.evaluate(ms => {
        const before = Date.now;
        Date.now = () => before() + ms;
      }, 4 * DAY_MS);
      await control(page, /^Notification: .*Limit reached/).waitFor();
      assert.equal(await shown.count(), 1);
    }));
}
