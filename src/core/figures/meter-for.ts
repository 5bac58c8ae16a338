import type { Day } from '../calendar';
import type { Meter } from '../forecast';
import type { History } from '../history';
import type { Rule } from '../rules';
import { schengenMeter } from '../schengen';
import { ukMeter } from '../uk-srt';
import { sptMeter } from '../us-spt';
import { ownMeter } from './own-meter';

/**
 * A meter that answers for dates from `since` on. There can be many watchlists
 * and custom rules, so theirs skip the years before that.
 */
export function meterFor(history: History, rule: Rule, since: Day): Meter {
  switch (rule.kind) {
    case 'schengen':
      return { ...schengenMeter(history), rule };
    case 'us_spt':
      return { ...sptMeter(history), rule };
    case 'uk_srt':
      return ukMeter(history, rule);
    default:
      return ownMeter(history, rule, since);
  }
}
