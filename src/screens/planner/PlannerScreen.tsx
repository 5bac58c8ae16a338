import React, { useCallback, useMemo, useState } from 'react';
import { DateField, Legend, ListPage, Notice, Words } from '../../components';
import {
  TYPED_DATE_PROBLEM,
  formatDay,
  isoOf,
  monthAround,
  parseTypedDate,
  type Day,
} from '../../core/calendar';
import { countryInSentence } from '../../core/countries';
import { withOpenStayEnding } from '../../core/history';
import { planEntries, type EntryOption } from '../../core/schengen';
import { lastDayOf } from '../../core/stays';
import { useStoreValue } from '../../hooks';
import { selectHistory } from '../../redux/selectors';
import { usePalette } from '../../themes';
import type { RouteProps } from '../../types/routes';
import { EstimateLink } from '../legal/EstimateLink';
import { PlannerMonth, entryLooks } from './PlannerMonth';
import { WantedDays } from './WantedDays';

function byMonth(options: readonly EntryOption[]): EntryOption[][] {
  const months: EntryOption[][] = [];
  for (let start = 0; start < options.length; ) {
    const end = monthAround(options[start].entry).to - options[0].entry + 1;
    months.push(options.slice(start, end));
    start = end;
  }
  return months;
}

export function PlannerScreen({
  navigation,
}: RouteProps<'Planner'>): React.JSX.Element {
  const palette = usePalette();
  const history = useStoreValue(selectHistory);
  const weekStart = useStoreValue(state => state.settings.weekStart);
  const { today, openStay } = history;
  const [leavingText, setLeavingText] = useState<string | null>(null);

  const soonest = openStay ? lastDayOf(openStay, today) : today;
  const typed = leavingText === null ? soonest : parseTypedDate(leavingText);
  const leaving = Math.max(typed ?? soonest, soonest);
  const tooSoon =
    typed === leaving ? null : `Choose ${formatDay(soonest)} or later.`;

  const options = useMemo(
    () =>
      planEntries(
        leaving === soonest ? history : withOpenStayEnding(history, leaving),
      ),
    [history, leaving, soonest],
  );
  const months = useMemo(() => byMonth(options), [options]);
  // No trip can begin before the traveller has left where they are.
  const afterLeaving =
    openStay && openStay.arrival <= today
      ? options.filter(option => option.entry >= leaving)
      : options;
  const plan = useCallback(
    (arrival: Day, days: number) =>
      navigation.navigate('StayEditor', {
        prefill: { arrival, departure: arrival + Math.max(days, 1) - 1 },
      }),
    [navigation],
  );

  return (
    <ListPage
      title="Schengen planner"
      onBack={navigation.goBack}
      list={{
        data: months,
        keyExtractor: month => String(month[0].entry),
        initialNumToRender: 1,
        maxToRenderPerBatch: 1,
        renderItem: ({ item }) => (
          <PlannerMonth
            options={item}
            today={today}
            weekStart={weekStart}
            onPick={plan}
          />
        ),
      }}
    >
      <Words>
        Each date shows the longest stay that can start on it without breaking a
        booked trip. Tap one to plan that stay.
      </Words>
      {openStay && (
        <Notice
          title={`Assuming you leave ${countryInSentence(
            openStay.countryCode,
          )} ${leaving === today ? 'today' : `on ${formatDay(leaving)}`}`}
        >
          <DateField
            label="Leaving on"
            around={soonest}
            value={leavingText ?? isoOf(soonest)}
            error={typed === null ? TYPED_DATE_PROBLEM : tooSoon}
            onChange={setLeavingText}
          />
        </Notice>
      )}
      <WantedDays options={afterLeaving} onPick={plan} />
      <Legend entries={Object.values(entryLooks(palette))} />
      <EstimateLink />
    </ListPage>
  );
}
