import React from 'react';
import { OptionRow } from '../../components';
import { counted } from '../../core/calendar';
import { piecesInWords } from '../../core/wording';
import { ConflictOffers } from './ConflictOffers';
import type { StayForm } from './useStayForm';

interface StayOverlapsProps {
  form: StayForm;
}

/** The offer that loses nothing comes before those that delete a stay. */
export function StayOverlaps({ form }: StayOverlapsProps): React.JSX.Element {
  const { conflicts, pieces, around, accepted } = form;
  return (
    <>
      {pieces.length > 0 && (
        <OptionRow
          boxed
          role="checkbox"
          label={`Fit it around the ${counted(
            conflicts.length,
            'stay',
          )} already logged`}
          hint={`Nothing is deleted. This stay becomes ${piecesInWords(
            pieces,
          )}.`}
          selected={around}
          onPress={() => form.setAround(!around)}
        />
      )}
      {!around && (
        <ConflictOffers
          conflicts={conflicts}
          accepted={accepted}
          onChange={form.setAccepted}
        />
      )}
    </>
  );
}
