import React from 'react';
import { Notice, OptionList, Words } from '../../components';
import { counted } from '../../core/calendar';
import type { AcceptedOffers, Conflict } from '../../core/stays';
import { conflictTitle, offerWords } from '../../core/wording';

// A mistyped year can overlap hundreds of stays.
const OPEN_QUESTIONS_SHOWN = 2;

interface ConflictOffersProps {
  conflicts: readonly Conflict[];
  accepted: AcceptedOffers;
  onChange: (accepted: AcceptedOffers) => void;
}

export function ConflictOffers({
  conflicts,
  accepted,
  onChange,
}: ConflictOffersProps): React.JSX.Element {
  const isSettled = ({ neighbour, offers }: Conflict): boolean =>
    offers.some(offer => offer.kind === accepted[neighbour.id]);
  const waiting = new Set(
    conflicts
      .filter(conflict => !isSettled(conflict))
      .slice(OPEN_QUESTIONS_SHOWN),
  );
  return (
    <>
      {conflicts
        .filter(conflict => !waiting.has(conflict))
        .map(conflict => {
          const { neighbour, offers } = conflict;
          const settled = isSettled(conflict);
          return (
            <Notice
              key={neighbour.id}
              tone={settled ? 'plain' : 'danger'}
              title={conflictTitle(neighbour)}
              text={
                settled
                  ? 'Both changes are made when you save.'
                  : 'Two stays can share only a travel day. Choose what happens to it, or change the dates.'
              }
            >
              <OptionList
                boxed
                label={conflictTitle(neighbour)}
                options={offers.map(offer => ({
                  value: offer.kind,
                  ...offerWords(offer, neighbour),
                }))}
                value={accepted[neighbour.id]}
                onChange={kind =>
                  onChange({ ...accepted, [neighbour.id]: kind })
                }
              />
            </Notice>
          );
        })}
      {waiting.size > 0 && (
        <Words tone="danger">
          These dates also overlap {counted(waiting.size, 'more stay')}. Check
          the year and the departure date.
        </Words>
      )}
    </>
  );
}
