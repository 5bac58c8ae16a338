import type { CountryCode } from '../countries';
import type { Rule } from './rule';
import { SCHENGEN_SINCE, hasFreeMovement } from './schengen-area';

export function coversCountry(rule: Rule, code: CountryCode): boolean {
  return rule.kind === 'schengen'
    ? SCHENGEN_SINCE.has(code)
    : rule.countries.includes(code);
}

/** True where the rule does not apply to citizens of the home country. */
export function exemptsCitizensOf(
  rule: Rule,
  homeCountry: CountryCode | null,
): boolean {
  if (rule.kind === 'schengen') {
    return homeCountry !== null && hasFreeMovement(homeCountry);
  }
  return rule.kind === 'us_spt' && homeCountry === 'US';
}
