import type { RuleSummary } from '../../core/figures';
import type { History } from '../../core/history';

export interface DetailProps<Summary extends RuleSummary> {
  /** Its today is the what-if date, when one is chosen. */
  history: History;
  summary: Summary;
}
