import React, { memo } from 'react';
import { Column, Flag, Heading, Row, Words } from '../../components';
import { counted, lengthOf, type Day } from '../../core/calendar';
import { countryName } from '../../core/countries';
import { describeDates, type RowProblem } from '../../core/import';
import { datesOf, type StayDraft } from '../../core/stays';
import { SPACE, themedStyles } from '../../themes';

/** A string is a heading. */
export type Line = string | RowProblem | StayDraft;

interface PreviewLineProps {
  line: Line;
  today: Day;
}

function remarksOn(stay: StayDraft, today: Day): string {
  const planned = stay.arrival > today;
  return [
    planned && 'Planned',
    stay.departure === null && (planned ? 'No departure' : 'Still there'),
    stay.exemption !== null && 'With an exemption',
    stay.note.trim(),
  ]
    .filter(Boolean)
    .join(' · ');
}

function LineView({ line, today }: PreviewLineProps): React.JSX.Element {
  const styles = useStyles();
  if (typeof line === 'string') {
    return <Heading style={styles.heading}>{line}</Heading>;
  }
  if ('cause' in line) {
    return (
      <Column accessible gap="tight" style={styles.line}>
        <Words strong tone="warning">{`Row ${line.row}`}</Words>
        <Words variant="caption" tone="dim">
          {line.value}
        </Words>
        <Words>{line.cause}</Words>
      </Column>
    );
  }
  const remarks = remarksOn(line, today);
  return (
    <Row accessible gap="medium" style={styles.line}>
      <Flag country={line.countryCode} />
      <Column grow gap="none">
        <Row wrap spread gap="tight">
          <Words variant="row">{countryName(line.countryCode)}</Words>
          <Words tone="dim">
            {counted(lengthOf(datesOf(line, today)), 'day')}
          </Words>
        </Row>
        <Words>{describeDates(line)}</Words>
        {remarks !== '' && (
          <Words variant="caption" tone="dim" numberOfLines={1}>
            {remarks}
          </Words>
        )}
      </Column>
    </Row>
  );
}

export const PreviewLine = memo(LineView);

const useStyles = themedStyles(palette => ({
  heading: { marginTop: SPACE.field },
  line: {
    paddingVertical: SPACE.medium,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
}));
