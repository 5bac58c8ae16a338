import type { Day } from '../calendar';
import {
  brokenTripOn,
  firstBrokenDay,
  horizonFrom,
  lastSafeDeparture,
  laterDayBroken,
  openStayUnder,
  readingOn,
  spanOf,
  visitTo,
  type BrokenTrip,
  type Meter,
  type Reading,
  type SafeUntil,
} from '../forecast';
import { indexHistory, intersect, type History } from '../history';
import { coversCountry, type Rule } from '../rules';
import {
  applyChange,
  conflictsOf,
  lastDayOf,
  settle,
  type ResolvedEdit,
  type Stay,
  type StayDraft,
} from '../stays';
import { meterFor } from './meter-for';

export interface OpenStayDeadline extends SafeUntil {
  /** With the limit 'horizon', it can run until the draft's arrival. */
  readonly stay: Stay;
}

/** What a stay would do to one rule. The reading is taken on `day`. */
export interface DraftEffect extends Reading {
  readonly rule: Rule;
  /** The stay's last date, or its last night for the UK. Today while it is open. */
  readonly day: Day;
  /** The first of its own days that breaks the rule. */
  readonly breaksOn: Day | null;
  readonly breaksTrip: BrokenTrip | null;
  readonly lastSafe: SafeUntil;
  /** For a planned stay: by when the open stay, if it counts too, must end. */
  readonly openStayDeadline: OpenStayDeadline | null;
}

/** The id that the draft has where a result names it as a trip. */
export const DRAFT_ID = 'draft';

/** One effect for each enabled rule that the draft counts toward. */
export function draftEffects(
  history: History,
  rules: readonly Rule[],
  edit: ResolvedEdit,
): DraftEffect[] {
  const { draft } = edit;
  const others = historyAround(history, edit);
  let withDraft: History | undefined;
  const effects: DraftEffect[] = [];
  for (const rule of rules) {
    if (!rule.enabled || !coversCountry(rule, draft.countryCode)) {
      continue;
    }
    const meter = meterFor(others, rule, draft.arrival);
    if (!touches(meter, draft)) {
      continue;
    }
    const open = openStayUnder(meter);
    let openStayDeadline: OpenStayDeadline | null = null;
    if (open && lastDayOf(open, history.today) < draft.arrival) {
      withDraft ??= adding(others, draft);
      openStayDeadline = deadlineOf(
        meterFor(withDraft, rule, history.today),
        open,
        draft,
      );
    }
    effects.push({ ...effectOn(meter, draft), openStayDeadline });
  }
  return effects;
}

/** The log without the stay being edited, and with the accepted offers made. */
function historyAround(history: History, edit: ResolvedEdit): History {
  const { stays, today } = history;
  let pieces = 0;
  const { saved, removedIds } = settle(
    conflictsOf(stays, edit, today),
    edit.accepted,
    {
      now: '',
      newId: () => `${DRAFT_ID}-${++pieces}`,
    },
  );
  const change = { saved, removedIds: removedIds.concat(edit.editingId ?? []) };
  return saved.length + change.removedIds.length === 0
    ? history
    : indexHistory(applyChange(stays, change), today);
}

function adding({ stays, today }: History, draft: StayDraft): History {
  const stay = { ...draft, id: DRAFT_ID, createdAt: '', updatedAt: '' };
  return indexHistory(
    applyChange(stays, { saved: [stay], removedIds: [] }),
    today,
  );
}

function touches(meter: Meter, draft: StayDraft): boolean {
  const scope = meter.scopeOf(draft);
  const to =
    draft.departure ?? horizonFrom(lastDayOf(draft, meter.history.today) + 1);
  return (
    scope !== null && intersect(scope, { from: draft.arrival, to }) !== null
  );
}

function effectOn(
  meter: Meter,
  draft: StayDraft,
): Omit<DraftEffect, 'openStayDeadline'> {
  const span = spanOf(draft, meter.history.today, meter.countsNights);
  const day = span?.to ?? draft.arrival;
  const trial = span ? meter.withVisit(draft, span) : meter.days;
  const brokenLater = span && laterDayBroken(meter, meter.days, trial, day);
  // An open stay that began long ago is judged a year on from today.
  const horizon = horizonFrom(
    draft.departure === null ? day + 1 : draft.arrival,
  );
  return {
    ...readingOn(meter, day, trial),
    rule: meter.rule,
    day,
    breaksOn: span && firstBrokenDay(meter, trial, span.from, day),
    breaksTrip: brokenLater === null ? null : brokenTripOn(meter, brokenLater),
    lastSafe: lastSafeDeparture(meter, draft, draft.arrival, horizon),
  };
}

function deadlineOf(
  meter: Meter,
  stay: Stay,
  draft: StayDraft,
): OpenStayDeadline {
  const from = lastDayOf(stay, meter.history.today) + 1;
  return {
    ...lastSafeDeparture(meter, visitTo(stay.countryCode), from, draft.arrival),
    stay,
  };
}
