import type { CountryCode } from '../countries';
import type { Rule } from './rule';
import { hasFreeMovement } from './schengen-area';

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
