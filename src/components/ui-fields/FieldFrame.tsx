import React from 'react';
import { Column } from '../ui-layout';
import { ErrorLine, Words } from '../ui-texts';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string | null;
}

interface FieldFrameProps extends FieldLabels {
  children: React.ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): React.JSX.Element {
  return (
    <Column gap="tight">
      <Words tone="dim">{label}</Words>
      {children}
      <ErrorLine message={error} />
      {hint && !error ? (
        <Words variant="caption" tone="dim">
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}
