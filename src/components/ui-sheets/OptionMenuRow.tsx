import React, { useState } from 'react';
import type { IconName } from '../../constants';
import { MenuRow, type OptionListProps } from '../ui-rows';
import { OptionSheet } from './OptionSheet';

interface OptionMenuRowProps<Value> extends OptionListProps<Value> {
  icon?: IconName;
}

/** A settings row that shows its value and opens a sheet of the others. */
export function OptionMenuRow<Value>({
  icon,
  ...list
}: OptionMenuRowProps<Value>): React.JSX.Element {
  const [open, setOpen] = useState(false);
  const chosen = list.options.find(option => option.value === list.value);
  return (
    <>
      <MenuRow
        icon={icon}
        label={list.label}
        value={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...list} onClose={() => setOpen(false)} />}
    </>
  );
}
