import React from 'react';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps
  extends Pick<MenuRowProps, 'label' | 'hint' | 'icon' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({
  on,
  onChange,
  ...row
}: SwitchRowProps): React.JSX.Element {
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={on}
      trailing={<SwitchTrack on={on} />}
      onPress={() => onChange(!on)}
    />
  );
}
