import type { Meter } from '../forecast';
import { perHistory, type History } from '../history';
import type { Rule } from '../rules';
import { schengenMeter } from '../schengen';
import { ukMeter } from '../uk-srt';
import { sptMeter } from '../us-spt';
import { ownMeter } from './own-meter';

const ownMeters = perHistory(() => new WeakMap<Rule, Meter>());

export function meterFor(history: History, rule: Rule): Meter {
  switch (rule.kind) {
    case 'schengen':
      return { ...schengenMeter(history), rule };
    case 'us_spt':
      return { ...sptMeter(history), rule };
    case 'uk_srt':
      return ukMeter(history, rule);
    default: {
      const meters = ownMeters(history);
      const meter = meters.get(rule) ?? ownMeter(history, rule);
      meters.set(rule, meter);
      return meter;
    }
  }
}
