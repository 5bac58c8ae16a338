import React from 'react';
import { Column, Glyph, Panel, Row, Words } from '../../components';
import type { IconName } from '../../constants';

interface BenefitProps {
  icon: IconName;
  title: string;
  text: string;
}

export function Benefit({
  icon,
  title,
  text,
}: BenefitProps): React.JSX.Element {
  return (
    <Panel>
      <Row top gap="medium">
        <Glyph name={icon} size={26} tone="ok" />
        <Column grow gap="tight">
          <Words variant="row" strong>
            {title}
          </Words>
          <Words tone="dim">{text}</Words>
        </Column>
      </Row>
    </Panel>
  );
}
