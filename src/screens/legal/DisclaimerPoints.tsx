import React from 'react';
import { Column, Heading, Words } from '../../components';
import { DISCLAIMER_POINTS } from '../../core/wording';

export function DisclaimerPoints(): React.JSX.Element {
  return (
    <Column gap="gutter">
      {DISCLAIMER_POINTS.map(({ title, text }) => (
        <Column key={title} gap="tight">
          <Heading variant="row" strong>
            {title}
          </Heading>
          <Words tone="dim">{text}</Words>
        </Column>
      ))}
    </Column>
  );
}
