import React, { useState } from 'react';
import type { Option } from '../ui-rows';
import { OptionSheet } from '../ui-sheets';
import type { FieldLabels } from './FieldFrame';
import { SelectField } from './SelectField';

interface OptionFieldProps<Value> extends FieldLabels {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionField<Value>({
  options,
  value,
  onChange,
  ...labels
}: OptionFieldProps<Value>): React.JSX.Element {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <SelectField
        hint={chosen?.hint}
        {...labels}
        value={chosen?.label ?? null}
        placeholder="Choose"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          label={labels.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
