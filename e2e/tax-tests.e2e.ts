import assert from 'node:assert/strict';
import { test } from 'node:test';
import { card, control, finishOnboarding, see, tap } from './support/actions';
import { withPreview } from './support/browser';
import { addStays, daysAfter, inBothThemes } from './support/journeys';

test("in January, last year's 122, 122 and 122 US days are one tap away", () =>
  withPreview({}, async page => {
    await finishOnboarding(page);
    await addStays(
      page,
      [2024, 2025, 2026].map(year => [
        'United States',
        `${year}-03-01`,
        daysAfter(`${year}-03-01`, 121),
      ]),
    );

    await inBothThemes(page, async look => {
      await tap(page, /^US Substantial Presence/);
      await look('spt-this-year');
      await tap(page, 'Show 2026');
      await see(page, 'Test met in 2026: weighted total 183');
      await see(page, /Exact total, which decides\s*183/);
      await see(page, /Floored \(each year rounded down\)\s*182/);
      await see(page, 'the US regulations keep fractions of a day');
      await look('spt-last-year');
      await tap(page, 'Back');
    });
  }));

test('a former UK resident with 35 midnights and 57 other dates depends on ties', () =>
  withPreview({}, async page => {
    await finishOnboarding(page, { ukResident: true });
    // 35 one-night visits and 22 day trips.
    const visits = Array.from({ length: 57 }, (_, visit) => {
      const arrival = daysAfter('2026-04-10', visit * 4);
      return [
        'United Kingdom',
        arrival,
        daysAfter(arrival, visit < 35 ? 1 : 0),
      ];
    });
    await addStays(page, visits);
    assert.match(
      await card(page, 'UK Statutory'),
      /Midnights: 35\..*Depends on your ties: 3 ties would mean residence.*62 days if deemed/,
    );

    const warningColours = ['rgb(255, 165, 0)', 'rgb(143, 84, 0)'];
    await inBothThemes(page, async look => {
      const standing = page.getByText(/^Depends on your ties/);
      assert.equal(
        await standing.evaluate(text => getComputedStyle(text).color),
        warningColours.shift(),
      );
      await tap(page, /^UK Statutory/);
      await see(page, '16 to 45 (you)');
      await see(
        page,
        'Your 35 midnights would count as 62 if deemed, and 3 ties would mean residence.',
      );
      await look('uk-detail');
      await tap(page, 'Choose a threshold to stay under');
      await look('uk-threshold');
      await tap(page, 'Close');
      await tap(page, 'Back');
    });

    await tap(page, 'Choose a threshold to stay under');
    await tap(page, /^Under 46 days/, 'radio');
    await control(
      page,
      /^UK Statutory.*10 days before your threshold/,
    ).waitFor();
  }));
