import React from 'react';
import {
  Chip,
  Column,
  DateField,
  LinkButton,
  Row,
  SwitchRow,
  Words,
} from '../../components';
import {
  TYPED_DATE_PROBLEM,
  addMonths,
  counted,
  formatDay,
  isoOf,
  parseTypedDate,
} from '../../core/calendar';
import { countryInSentence } from '../../core/countries';
import type { WhatIf } from './useWhatIf';

const MONTHS_AHEAD = [1, 3, 6];

interface WhatIfControlsProps {
  whatIf: WhatIf;
}

export function WhatIfControls({
  whatIf,
}: WhatIfControlsProps): React.JSX.Element {
  const { actual, history, date, text, leaveToday, setText, setLeaveToday } =
    whatIf;
  const { today, openStay } = actual;
  if (text === null) {
    return (
      <LinkButton
        icon="clock"
        label="What if it were another date?"
        onPress={() => setText('')}
      />
    );
  }
  const runsOn =
    openStay !== null &&
    date !== null &&
    date > Math.max(today, openStay.arrival);
  const assumption =
    runsOn &&
    `Your stay in ${countryInSentence(
      openStay.countryCode,
    )} is assumed to run until ${formatDay(
      history.stays.find(stay => stay.id === openStay.id)?.departure ?? date,
    )}.`;
  return (
    <Column>
      <DateField
        label="What-if date"
        hint="Everything below is worked out as though this date were today."
        around={today}
        value={text}
        error={
          text !== '' && parseTypedDate(text) === null
            ? TYPED_DATE_PROBLEM
            : null
        }
        onChange={setText}
      />
      <Row wrap>
        {MONTHS_AHEAD.map(months => (
          <Chip
            key={months}
            label={`In ${counted(months, 'month')}`}
            onPress={() => setText(isoOf(addMonths(today, months)))}
          />
        ))}
      </Row>
      {assumption &&
        (openStay.arrival <= today ? (
          <SwitchRow
            label="I leave today"
            hint={assumption}
            on={leaveToday}
            onChange={setLeaveToday}
          />
        ) : (
          <Words tone="warning">{assumption}</Words>
        ))}
    </Column>
  );
}
