// The package's main entry would load every language.
import isoCountries from 'i18n-iso-countries/index';
import english from 'i18n-iso-countries/langs/en.json';
import { ALIASES, EVERYDAY_NAMES } from './names';

/** ISO 3166 alpha-2, plus XK for Kosovo. */
export type CountryCode = string;

const ISO_NAMES: Readonly<Record<CountryCode, string | string[]>> =
  english.countries;

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export const COUNTRY_CODES: readonly CountryCode[] = Object.keys(ISO_NAMES);

const KNOWN_CODES = new Set(COUNTRY_CODES);

export function isCountryCode(code: string): boolean {
  return KNOWN_CODES.has(code);
}

export function countryName(code: CountryCode): string {
  const names = EVERYDAY_NAMES[code] ?? ISO_NAMES[code] ?? code;
  return typeof names === 'string' ? names : names[0];
}

/** The name as it stands in a sentence: "France", "the Netherlands". */
export function countryInSentence(code: CountryCode): string {
  const name = countryName(code);
  const takesArticle =
    /^United |Republic|Islands$|^(Netherlands|Philippines|Bahamas|Maldives|Seychelles|Gambia|Isle of Man)$/;
  return takesArticle.test(name) ? `the ${name}` : name;
}

export function flagOf(code: CountryCode): string {
  return String.fromCodePoint(
    code.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    code.charCodeAt(1) + REGIONAL_INDICATOR_OFFSET,
  );
}

/** Every name and code that a country goes by, its everyday name first. */
export function spellingsOf(code: CountryCode): string[] {
  return [countryName(code), code].concat(
    isoCountries.alpha2ToAlpha3(code) ?? [],
    ISO_NAMES[code],
    ALIASES[code] ?? [],
  );
}
