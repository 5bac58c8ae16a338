import React, { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  FloatingAddButton,
  Heading,
  ListPage,
  MonthSwitcher,
  Page,
  PillButton,
  Row,
  Words,
} from '../../components';
import { counted, monthAround, type Day } from '../../core/calendar';
import type { CountryCode } from '../../core/countries';
import { staysIn, staysOn, staysTouching } from '../../core/history';
import type { Stay } from '../../core/stays';
import { useStoreValue } from '../../hooks';
import { selectHistory } from '../../redux/selectors';
import { usePalette } from '../../themes';
import { ExportButton } from '../transfer/ExportButton';
import { colourPlaces } from './country-colours';
import { CountryFilter } from './CountryFilter';
import { DayStaysSheet } from './DayStaysSheet';
import { RouteDrawing } from './RouteDrawing';
import { StayCalendar } from './StayCalendar';
import { StayCard } from './StayCard';

export function TimelineScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const { countryInks } = usePalette();
  const history = useStoreValue(selectHistory);
  const weekStart = useStoreValue(state => state.settings.weekStart);
  const { today, stays } = history;
  const [chosenMonth, setChosenMonth] = useState<Day | null>(null);
  const [filter, setFilter] = useState<CountryCode | null>(null);
  const [sharedDay, setSharedDay] = useState<Day | null>(null);

  const calendar = useMemo(() => {
    const month = monthAround(chosenMonth ?? history.today);
    const countries = [
      ...new Set(staysTouching(history, month).map(stay => stay.countryCode)),
    ];
    return {
      month,
      countries,
      placeOf: colourPlaces(countries, countryInks.length),
    };
  }, [history, chosenMonth, countryInks]);
  const listed = useMemo(
    () =>
      (filter === null
        ? [...history.stays]
        : staysIn(history, [filter])
      ).reverse(),
    [history, filter],
  );

  const addStay = (): void => navigation.navigate('StayEditor');
  const openStay = useCallback(
    (stay: Stay) => navigation.navigate('StayEditor', { stayId: stay.id }),
    [navigation],
  );
  const openDay = useCallback(
    (day: Day) => {
      const [first, second] = staysOn(history, day);
      if (second) {
        setSharedDay(day);
      } else {
        // Only a stay that has begun, with none after it, can still be going on.
        const ongoing =
          day <= history.today &&
          staysTouching(history, { from: day, to: history.today }).length === 0;
        const prefill = { arrival: day, departure: ongoing ? null : day };
        navigation.navigate(
          'StayEditor',
          first ? { stayId: first.id } : { prefill },
        );
      }
    },
    [history, navigation],
  );

  // The calendar is drawn first; the list and its stripes follow.
  const rows = useDeferredValue<readonly Stay[] | null>(listed, null);
  const stripePlace = useDeferredValue(calendar.placeOf);
  const renderStay = useCallback(
    ({ item }: { item: Stay }) => (
      <StayCard
        stay={item}
        today={today}
        colour={countryInks[stripePlace(item.countryCode)]}
        onOpen={openStay}
      />
    ),
    [today, countryInks, stripePlace, openStay],
  );

  if (stays.length === 0) {
    return (
      <Page inTabs title="Timeline">
        <EmptyState
          picture={<RouteDrawing />}
          title="Your travels will show here"
          text="Each day is coloured by its country, with every stay listed below."
        >
          <PillButton label="Add a stay" onPress={addStay} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <ListPage
      inTabs
      title="Timeline"
      trailing={<ExportButton />}
      floating={<FloatingAddButton label="Add a stay" onPress={addStay} />}
      list={{
        data: rows,
        initialNumToRender: 5,
        ListEmptyComponent: rows && (
          <Words tone="dim">
            No stays in this country. Change the filter to see the others.
          </Words>
        ),
        renderItem: renderStay,
      }}
    >
      <MonthSwitcher
        month={calendar.month.from}
        today={today}
        onChange={setChosenMonth}
      />
      <StayCalendar
        {...calendar}
        history={history}
        weekStart={weekStart}
        onPressDay={openDay}
      />
      <Row wrap spread>
        <Heading>{counted(listed.length, 'stay')}</Heading>
        <CountryFilter stays={stays} value={filter} onChange={setFilter} />
      </Row>
      {sharedDay !== null && (
        <DayStaysSheet
          day={sharedDay}
          stays={staysOn(history, sharedDay)}
          onClose={() => setSharedDay(null)}
        />
      )}
    </ListPage>
  );
}
