import { test } from 'node:test';
import {
  chooseTheme,
  control,
  finishOnboarding,
  openTab,
  see,
  tap,
} from './support/actions';
import { withPreview } from './support/browser';
import { inspect } from './support/inspect';

const steer = (page, change) =>
  page.evaluate(value => window.pretendStore.set(value), change);

const announce = (page, holding) =>
  page.evaluate(value => window.pretendStore.announce(value), holding);

for (const theme of ['Dark', 'Light']) {
  test(`the upgrade, from no connection to a refund (${theme})`, () =>
    withPreview({}, async page => {
      await finishOnboarding(page);
      await chooseTheme(page, theme);
      await openTab(page, 'Settings');

      await steer(page, { network: 'offline' });
      await tap(page, /^Upgrade/);
      await see(page, 'No price from the store');
      await inspect(page, `upgrade-offline-${theme}`);

      await steer(page, { network: 'online', outcome: 'failed' });
      await tap(page, 'Try again');
      await see(page, 'pretend store');
      await inspect(page, `upgrade-${theme}`);
      await tap(page, /^Buy for/);
      await see(page, 'The store could not complete that');
      await inspect(page, `upgrade-refused-${theme}`);

      await steer(page, { outcome: 'pending' });
      await tap(page, /^Buy for/);
      await see(page, 'Waiting for the payment');
      await announce(page, 'purchased');
      await see(page, 'Thank you');
      await inspect(page, `upgrade-done-${theme}`);
      await tap(page, 'Done');

      await page.reload();
      await openTab(page, 'Settings');
      await control(page, /^Upgrade, Owned/).waitFor();
      await tap(page, 'Restore purchase');
      await see(page, 'Upgrade restored');
      await inspect(page, `upgrade-settings-${theme}`);

      await announce(page, 'nothing');
      await control(page, /^Upgrade, Unlimited/).waitFor();
    }));
}
