import React, { useDeferredValue } from 'react';

interface BelowFoldProps {
  children: React.ReactNode;
}

/** Draws its children just after the rest of the page, so the top comes first. */
export function BelowFold({ children }: BelowFoldProps): React.ReactNode {
  return useDeferredValue(children, null);
}
