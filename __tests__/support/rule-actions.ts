// What a traveller does on the Rules tab.
import { openTab, tap, type } from './actions';

export async function addCountry(country) {
  await tap('Add a country');
  await type('Search countries', country);
  await tap(country, 'radio');
}

/** Fills in the Rule Editor for a custom rule on Thailand, without saving. */
export async function enterRule(name, limit = '20', warnAt = '5') {
  await openTab('Rules');
  await tap('Add a rule');
  await type('Name', name);
  await tap(/^Custom/, 'radio');
  await addCountry('Thailand');
  await type('Limit in days', limit);
  await type('Warn at days left', warnAt);
}

export async function addRule(...rule) {
  await enterRule(...rule);
  await tap('Save');
}
