import React from 'react';
import { OptionList, type OptionListProps } from '../ui-rows';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  onClose: () => void;
}

export function OptionSheet<Value>({
  onClose,
  onChange,
  ...list
}: OptionSheetProps<Value>): React.JSX.Element {
  return (
    <Sheet title={list.label} onClose={onClose}>
      <OptionList
        {...list}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
