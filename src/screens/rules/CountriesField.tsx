import React, { useState } from 'react';
import {
  Chip,
  CountrySheet,
  FieldFrame,
  Flag,
  GlyphButton,
  Row,
  Words,
} from '../../components';
import { countryName, type CountryCode } from '../../core/countries';

interface CountriesFieldProps {
  value: readonly CountryCode[];
  recent: readonly CountryCode[];
  error?: string;
  onChange: (countries: CountryCode[]) => void;
}

export function CountriesField({
  value,
  recent,
  error,
  onChange,
}: CountriesFieldProps): React.JSX.Element {
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame
      label="Countries"
      hint={value.length > 1 ? 'Their days count together.' : undefined}
      error={error}
    >
      {value.map(country => (
        <Row key={country}>
          <Flag country={country} />
          <Words grow variant="row">
            {countryName(country)}
          </Words>
          <GlyphButton
            icon="close"
            tone="dim"
            label={`Remove ${countryName(country)}`}
            onPress={() => onChange(value.filter(other => other !== country))}
          />
        </Row>
      ))}
      <Row>
        <Chip label="Add a country" onPress={() => setOpen(true)} />
      </Row>
      {open && (
        <CountrySheet
          title="Add a country"
          selected={value}
          recent={recent}
          onPick={country => onChange([...new Set([...value, country])])}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
