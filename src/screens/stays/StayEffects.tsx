import React from 'react';
import {
  Column,
  Lines,
  LinkButton,
  Notice,
  Row,
  Badge,
  Heading,
} from '../../components';
import { formatDay, taxYearOf, type Day } from '../../core/calendar';
import type { DraftEffect } from '../../core/figures';
import type { StayDraft } from '../../core/stays';
import { overseasThreshold, priorResidence } from '../../core/uk-srt';
import { breaksRule, effectLines, stayLength } from '../../core/wording';
import { useStoreValue } from '../../hooks';
import { selectHistory, selectUkAnswers } from '../../redux/selectors';
import { EstimateLink } from '../legal/EstimateLink';

interface StayEffectsProps {
  draft: StayDraft;
  effects: readonly DraftEffect[];
  onUseDeparture: (departure: Day) => void;
}

/** What the stay does to each rule. It warns, and never blocks a save. */
export function StayEffects({
  draft,
  effects,
  onUseDeparture,
}: StayEffectsProps): React.JSX.Element {
  const history = useStoreValue(selectHistory);
  const answers = useStoreValue(selectUkAnswers);
  const { today } = history;
  const over = draft.departure !== null && draft.departure < today;
  return (
    <Column>
      <Row wrap>
        <Heading variant="row" strong>
          This stay: {stayLength(draft, today)}
        </Heading>
        {draft.arrival > today && <Badge label="Planned" tone="dim" />}
      </Row>
      {effects.map(effect => {
        const { departure, limit } = effect.lastSafe;
        const prior = priorResidence(history, answers, taxYearOf(effect.day));
        const offered =
          !over && limit.kind !== 'horizon' && departure !== draft.departure
            ? departure
            : null;
        return (
          <Notice
            key={effect.rule.id}
            tone={breaksRule(effect) ? 'danger' : 'plain'}
            title={effect.rule.name}
          >
            <Column gap="none" aria-live="polite">
              <Lines
                lines={effectLines(effect, overseasThreshold(prior.resident))}
              />
              {offered !== null && (
                <LinkButton
                  icon="calendar"
                  label={`Leave on ${formatDay(offered)}`}
                  onPress={() => onUseDeparture(offered)}
                />
              )}
            </Column>
          </Notice>
        );
      })}
      {effects.length > 0 && <EstimateLink />}
    </Column>
  );
}
