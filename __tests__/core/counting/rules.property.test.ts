import fc from 'fast-check';
import {
  draftEffects,
  outlookOf,
  ruleSummary,
  stayShares,
} from '../../../src/core/figures';
import { indexHistory, unloggedGaps, whatIf } from '../../../src/core/history';
import {
  COUNTRIES,
  KINDS,
  between,
  check,
  leg,
  stayFrom,
  world,
} from './arbitraries';
import {
  brokenDates,
  countsOver,
  datesOfRanges,
  readingOf,
  rollingResetOf,
  safeDeparture,
  trialOf,
  windowStart,
} from './reference/counts';
import {
  aYearAfter,
  contribution,
  countedDates,
  datesIn,
  eachDate,
  newYear,
  nightsIn,
  tally,
  yearAt,
} from './reference/presence';

function resetOf(rule, dates, today) {
  if (rule.windowType === 'rolling') {
    return rollingResetOf(rule, dates, today);
  }
  const moves = date => windowStart(rule, date) !== windowStart(rule, today);
  return eachDate(today, today + 366).find(moves) ?? null;
}

function countsIfItGoesOn(rule, stays, today, open) {
  const from = Math.max(today, open.arrival);
  if (open.exemption === 'uk_exceptional' && rule.kind === 'uk_srt') {
    return countedDates(rule, stays, today).has(from);
  }
  return (
    contribution(
      rule,
      { ...open, arrival: from, departure: aYearAfter(from) },
      today,
    ).length > 0
  );
}

const closing = (stays, departure) =>
  stays.map(stay =>
    stay.departure === null
      ? { ...stay, departure: Math.max(stay.arrival, departure) }
      : stay,
  );

describe.each(KINDS)('%s equals the day-by-day reference', kind => {
  test('on the card', () => {
    check(60, world(kind), ({ today, rule, stays }) => {
      const dates = countedDates(rule, stays, today);
      const summary = ruleSummary(indexHistory(stays, today), rule, {});
      const visit = {
        countryCode: COUNTRIES[kind][0],
        exemption: null,
        arrival: today + 1,
      };
      const open = stays.find(
        stay => stay.departure === null && stay.arrival <= today,
      );
      const breach = brokenDates(rule, dates).find(date => date > today);
      expect(summary).toMatchObject({
        ...readingOf(rule, countsOver(rule, dates, today, today)[0]),
        window: {
          from:
            kind === 'us_spt'
              ? newYear(yearAt(today) - 2)
              : windowStart(rule, today),
        },
        nextReset: resetOf(rule, dates, today),
        nextBreach: breach === undefined ? null : { day: breach },
        safeUntil: safeDeparture(rule, stays, today, visit, aYearAfter(today)),
        openStay:
          open && countsIfItGoesOn(rule, stays, today, open) ? open : null,
      });
      for (const named of [summary.nextBreach, summary.safeUntil.limit]) {
        if (named?.stay) {
          expect(contribution(rule, named.stay, today)).toContain(named.day);
        }
      }
    });
  });

  test('stay by stay, and in the gaps', () => {
    check(100, world(kind), ({ today, rule, stays }) => {
      const history = indexHistory(stays, today);
      const { window } = ruleSummary(history, rule, {});
      const dates = countedDates(rule, stays, today);
      const shares = stayShares(history, rule, window);
      const sum = key => shares.reduce((total, share) => total + share[key], 0);
      expect(sum('used')).toBe(
        tally(dates, window.from, Math.min(today, window.to)),
      );
      expect(sum('used') + sum('planned')).toBe(
        tally(dates, window.from, window.to),
      );
      const inWindow = date => date >= window.from && date <= window.to;
      for (const { stay, used, planned, shared, leftOut } of shares) {
        const held = (kind === 'uk_srt' ? nightsIn : datesIn)(
          stay,
          today,
        ).filter(inWindow);
        const counted = contribution(rule, stay, today).filter(
          date => inWindow(date) && dates.has(date),
        );
        expect([used + planned + shared, leftOut]).toEqual([
          counted.length,
          held.length - counted.length,
        ]);
      }
      const logged = new Set(stays.flatMap(stay => datesIn(stay, today)));
      expect(datesOfRanges(unloggedGaps(history, window))).toEqual(
        eachDate(window.from, Math.min(today, window.to)).filter(
          date => !logged.has(date),
        ),
      );
    });
  });

  test('on another date', () => {
    const choice = fc.tuple(world(kind), between(-300, 400), fc.boolean());
    check(100, choice, ([{ today, rule, stays }, offset, leaveToday]) => {
      const date = today + offset;
      const open = stays.find(stay => stay.departure === null);
      const arrivals = stays
        .filter(
          stay => open && stay !== open && stay.departure !== open.arrival,
        )
        .map(stay => stay.arrival)
        .filter(
          arrival => arrival >= Math.max(today, open.arrival) && arrival < date,
        );
      const end = leaveToday ? today : Math.min(...arrivals);
      const dates = countedDates(
        rule,
        end === Infinity ? stays : closing(stays, end),
        date,
      );
      expect(
        ruleSummary(
          whatIf(indexHistory(stays, today), date, leaveToday),
          rule,
          {},
        ),
      ).toMatchObject(readingOf(rule, countsOver(rule, dates, date, date)[0]));
    });
  });

  test('for alerts, with the open stay going on', () => {
    check(40, world(kind), ({ today, rule, stays }) => {
      const history = indexHistory(stays, today);
      const dates = countedDates(rule, closing(stays, today + 900), today);
      expect(outlookOf(history, rule)).toEqual(
        countsOver(rule, dates, today, today + 366).map(count => ({
          day: count.date,
          ...readingOf(rule, count),
        })),
      );
    });
  });

  test('leaving by the date given keeps the trip that it names', () => {
    check(300, world(kind), ({ today, rule, stays }) => {
      const { openStay, safeUntil } = ruleSummary(
        indexHistory(stays, today),
        rule,
        {},
      );
      const { departure, limit } = safeUntil;
      if (
        openStay &&
        !openStay.exemption &&
        limit.kind === 'trip' &&
        !limit.alreadyBroken
      ) {
        const dates = countedDates(
          rule,
          closing(stays, departure ?? today),
          today,
        );
        const lastDate = limit.stay.departure - (kind === 'uk_srt' ? 1 : 0);
        const unbroken = date => date <= lastDate && dates.has(date);
        const broken = brokenDates(rule, dates);
        for (let date = limit.day; unbroken(date); date++) {
          expect(broken).not.toContain(date);
        }
      }
    });
  });

  test('in the editor', () => {
    const choice = fc.tuple(
      world(kind),
      leg(kind),
      between(-200, 250),
      between(0, 5),
      between(0, 30),
    );
    check(
      60,
      choice,
      ([{ today, rule, stays }, each, offset, openness, editing]) => {
        const draft = stayFrom(each, today + offset, openness === 0);
        const editingId = stays[editing]?.id ?? null;
        const others = stays.filter(stay => stay.id !== editingId);
        const effects = draftEffects(
          indexHistory(stays, today),
          [rule, { ...rule, enabled: false }],
          {
            draft,
            editingId,
            accepted: {},
          },
        );

        const lastDate = datesIn(draft, today).pop();
        const horizon = aYearAfter(
          draft.departure === null ? lastDate : draft.arrival - 1,
        );
        const reach =
          (draft.departure ?? horizon) + (kind === 'uk_srt' ? 1 : 0);
        if (
          contribution(rule, { ...draft, departure: reach }, today).length === 0
        ) {
          expect(effects).toEqual([]);
          return;
        }
        const { atEnd, own, later } = trialOf(
          rule,
          others,
          today,
          draft.arrival,
        )(draft);
        const open = others.find(
          stay =>
            stay.departure === null &&
            Math.max(today, stay.arrival) < draft.arrival &&
            countsIfItGoesOn(rule, others, today, stay),
        );
        const stayingOn = open && {
          ...open,
          exemption: null,
          arrival: Math.max(today, open.arrival) + 1,
        };
        expect(effects).toMatchObject([
          {
            ...readingOf(rule, atEnd),
            day: atEnd.date,
            breaksOn: own,
            breaksTrip: later,
            lastSafe: safeDeparture(rule, others, today, draft, horizon),
            openStayDeadline: open
              ? {
                  stay: open,
                  ...safeDeparture(
                    rule,
                    [...others, draft],
                    today,
                    stayingOn,
                    draft.arrival,
                  ),
                }
              : null,
          },
        ]);
      },
    );
  });
});
