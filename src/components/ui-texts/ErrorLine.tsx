import React from 'react';
import { Words } from './Words';

interface ErrorLineProps {
  message: string | null | undefined;
}

export function ErrorLine({
  message,
}: ErrorLineProps): React.JSX.Element | null {
  return message ? (
    <Words role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Words>
  ) : null;
}
