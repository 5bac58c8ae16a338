import React from 'react';
import type { Tone } from '../../themes';
import { Row } from '../ui-layout';
import { Words } from '../ui-texts';

interface FactRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function FactRow({
  label,
  value,
  tone,
}: FactRowProps): React.JSX.Element {
  return (
    <Row accessible wrap spread gap="tight">
      <Words tone="dim">{label}</Words>
      <Words strong tone={tone}>
        {value}
      </Words>
    </Row>
  );
}
