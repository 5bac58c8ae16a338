import { isoOf, parseIso } from '../../src/core/calendar';
import { addStay, chooseTheme } from './actions';
import { inspect } from './inspect';

export const daysAfter = (iso, days) => isoOf(parseIso(iso) + days);

export async function addStays(page, stays) {
  for (const stay of stays) {
    await addStay(page, ...stay);
  }
}

/** Walks from the Dashboard and back in each theme, with a `look` that inspects. */
export async function inBothThemes(page, walk) {
  for (const theme of ['Dark', 'Light']) {
    await chooseTheme(page, theme);
    await walk(name => inspect(page, `${name}-${theme}`));
  }
}
