import React from 'react';
import { Column } from '../../components';
import { EstimateLink } from '../legal/EstimateLink';

interface AnswerProps {
  children: React.ReactNode;
}

/** The figures at the top of a rule's detail, with the disclaimer under them. */
export function Answer({ children }: AnswerProps): React.JSX.Element {
  return (
    <Column gap="none">
      {children}
      <EstimateLink />
    </Column>
  );
}
