import React, { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import {
  countryName,
  searchCountries,
  type CountryCode,
} from '../../core/countries';
import { Flag } from '../ui-images';
import { OptionRow } from '../ui-rows';
import { Sheet } from '../ui-sheets';
import { Words } from '../ui-texts';
import { TextField } from './TextField';

interface CountrySheetProps {
  title: string;
  selected: readonly CountryCode[];
  /** Listed first. */
  recent?: readonly CountryCode[];
  onPick: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet({
  title,
  selected,
  recent,
  onPick,
  onClose,
}: CountrySheetProps): React.JSX.Element {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCountries(query, recent),
    [query, recent],
  );
  const pick = (country: CountryCode): void => {
    onClose();
    onPick(country);
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <TextField
        label="Search countries"
        placeholder="Name or code"
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        value={query}
        onChange={setQuery}
        onSubmitEditing={() =>
          query.trim() !== '' && matches.length > 0 && pick(matches[0])
        }
      />
      <FlatList
        data={matches}
        extraData={selected}
        keyExtractor={country => country}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={3}
        ListEmptyComponent={
          <Words tone="dim">
            No country matches. Try its English name or its two-letter code.
          </Words>
        }
        renderItem={({ item }) => (
          <OptionRow
            label={countryName(item)}
            leading={<Flag country={item} />}
            selected={selected.includes(item)}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}
