import React from 'react';
import { Page } from '../../components';

export function PlannerScreen(): React.JSX.Element {
  return <Page title="Planner">{null}</Page>;
}
