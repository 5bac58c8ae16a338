import React from 'react';
import { Column } from '../ui-layout';
import { OptionRow } from './OptionRow';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly hint?: string;
}

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  boxed?: boolean;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  boxed,
  onChange,
}: OptionListProps<Value>): React.JSX.Element {
  return (
    <Column role="radiogroup" aria-label={label} gap={boxed ? 'small' : 'none'}>
      {options.map(option => (
        <OptionRow
          key={option.label}
          label={option.label}
          hint={option.hint}
          boxed={boxed}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}
