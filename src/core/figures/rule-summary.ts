import { summarise, visitTo, type Summary } from '../forecast';
import type { History } from '../history';
import type { OwnKind, Rule } from '../rules';
import { schengenSummary, type SchengenSummary } from '../schengen';
import type { UkAnswers } from '../settings';
import { ukSummary, type UkSummary } from '../uk-srt';
import { sptSummary, type SptSummary } from '../us-spt';
import { meterFor } from './meter-for';

export interface OwnSummary extends Summary {
  readonly kind: OwnKind;
}

export type RuleSummary = SchengenSummary | SptSummary | UkSummary | OwnSummary;

/** Everything on a rule's card. */
export function ruleSummary(
  history: History,
  rule: Rule,
  ukAnswers: UkAnswers,
): RuleSummary {
  switch (rule.kind) {
    case 'schengen':
      return schengenSummary(history, rule);
    case 'us_spt':
      return sptSummary(history, rule);
    case 'uk_srt':
      return ukSummary(history, rule, ukAnswers);
    default:
      return {
        ...summarise(
          meterFor(history, rule, history.today),
          visitTo(rule.countries[0]),
        ),
        kind: rule.kind,
      };
  }
}
