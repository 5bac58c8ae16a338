import { counted, formatRange } from '../calendar';
import { countryName } from '../countries';
import { isOwnRule, type Rule } from '../rules';

const COUNTRIES_NAMED = 3;

function limitOf(rule: Rule): string {
  const { limitDays, rollingDays, fixedStart, fixedEnd } = rule;
  const limit = counted(limitDays, 'day');
  if (rollingDays !== null) {
    return `${limit} in any ${rollingDays}`;
  }
  if (fixedStart !== null && fixedEnd !== null) {
    return `${limit}, ${formatRange({ from: fixedStart, to: fixedEnd })}`;
  }
  if (rule.kind === 'us_spt') {
    return `${limitDays} weighted days over three years`;
  }
  return rule.kind === 'uk_srt'
    ? `${limitDays} midnights in a tax year`
    : `${limit} in a calendar year`;
}

/** A rule in one line: "Thailand: 183 days in a calendar year". */
export function termsOf(rule: Rule): string {
  if (!isOwnRule(rule)) {
    return limitOf(rule);
  }
  const named = rule.countries.slice(0, COUNTRIES_NAMED).map(countryName);
  const others = rule.countries.length - named.length;
  const more = others > 0 ? ` and ${others} more` : '';
  return `${named.join(', ')}${more}: ${limitOf(rule)}`;
}
