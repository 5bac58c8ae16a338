import type { Rule } from '../../core/rules';

export function OwnRuleActions(_props: { rule: Rule }): null {
  return null;
}
