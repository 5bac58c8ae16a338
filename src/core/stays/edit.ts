import { formatRange, type Day } from '../calendar';
import { countryInSentence } from '../countries';
import { Refusal } from '../errors';
import {
  conflictsOf,
  type Conflict,
  type OfferKind,
  type StayEdit,
} from './conflicts';
import { stayDraftSchema } from './draft-schema';
import { datesOf } from './overlap';
import type { LogChange, Stay } from './stay';

/** The offer that the traveller took, by the neighbour's id. */
export type AcceptedOffers = Readonly<Partial<Record<string, OfferKind>>>;

export interface ResolvedEdit extends StayEdit {
  readonly accepted: AcceptedOffers;
}

export interface Stamps {
  readonly now: string;
  readonly newId: () => string;
}

export interface Settlement extends LogChange {
  readonly unresolved: readonly Conflict[];
}

/** What the accepted offers do to the neighbours. The draft is not part of it. */
export function settle(
  conflicts: readonly Conflict[],
  accepted: AcceptedOffers,
  { now, newId }: Stamps,
): Settlement {
  const saved: Stay[] = [];
  const removedIds: string[] = [];
  const unresolved: Conflict[] = [];
  for (const conflict of conflicts) {
    const { neighbour, offers } = conflict;
    const offer = offers.find(({ kind }) => kind === accepted[neighbour.id]);
    if (!offer) {
      unresolved.push(conflict);
    } else if (offer.remains.length === 0) {
      removedIds.push(neighbour.id);
    }
    offer?.remains.forEach((dates, index) => {
      const identity = index === 0 ? {} : { id: newId(), createdAt: now };
      saved.push({ ...neighbour, ...dates, ...identity, updatedAt: now });
    });
  }
  return { saved, removedIds, unresolved };
}

/**
 * The draft and its accepted offers as one change, the draft first in `saved`.
 * Throws a Refusal if the draft is invalid or a conflict has no accepted offer.
 */
export function changeForEdit(
  stays: readonly Stay[],
  edit: ResolvedEdit,
  today: Day,
  stamps: Stamps,
): LogChange {
  const parsed = stayDraftSchema.safeParse(edit.draft);
  if (!parsed.success) {
    throw new Refusal(parsed.error.issues[0].message);
  }
  const original = stays.find(stay => stay.id === edit.editingId);
  if (edit.editingId !== null && !original) {
    throw new Refusal('This stay has been deleted. Add it again to keep it.');
  }
  const { saved, removedIds, unresolved } = settle(
    conflictsOf(stays, edit, today),
    edit.accepted,
    stamps,
  );
  if (unresolved.length > 0) {
    throw new Refusal(overlapMessage(unresolved[0].neighbour, today));
  }
  const stay: Stay = {
    ...parsed.data,
    id: original?.id ?? stamps.newId(),
    createdAt: original?.createdAt ?? stamps.now,
    updatedAt: stamps.now,
  };
  return { saved: [stay, ...saved], removedIds };
}

function overlapMessage(neighbour: Stay, today: Day): string {
  const stay = `stay in ${countryInSentence(neighbour.countryCode)}`;
  const clash =
    neighbour.departure === null
      ? `Your ${stay} is still open.`
      : `This overlaps your ${stay}, ${formatRange(
          datesOf(neighbour, today),
        )}.`;
  return `${clash} Choose what happens to it, or change the dates.`;
}
