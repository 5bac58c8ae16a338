import React, { useState } from 'react';
import { LinkButton } from '../ui-buttons';
import { Column } from '../ui-layout';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** Plural, as in "Show more stays". */
  noun: string;
  renderItem: (item: Item) => React.ReactNode;
}

/** The first few rows of a list inside a page, and more on request. */
export function ShortList<Item>({
  items,
  noun,
  renderItem,
}: ShortListProps<Item>): React.JSX.Element {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Column gap="none">
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <LinkButton
          icon="down"
          label={`Show more ${noun} (${items.length - shown})`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Column>
  );
}
