import React, { memo } from 'react';
import { Column, Flag, Heading, Row, Words } from '../../components';
import type { Day } from '../../core/calendar';
import { countryName } from '../../core/countries';
import type { RowProblem } from '../../core/import';
import type { StayDraft } from '../../core/stays';
import { EXEMPTION_WORDS, stayDates, stayLength } from '../../core/wording';
import { SPACE, themedStyles } from '../../themes';

/** A string is a heading. */
export type Line = string | RowProblem | StayDraft;

interface PreviewLineProps {
  line: Line;
  today: Day;
}

function remarksOn(stay: StayDraft, today: Day): string {
  return [
    stay.arrival > today && 'Planned',
    stay.exemption && EXEMPTION_WORDS[stay.exemption].label,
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
          <Words tone="dim">{stayLength(line, today)}</Words>
        </Row>
        <Words>{stayDates(line)}</Words>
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
  heading: { marginTop: SPACE.medium },
  line: {
    paddingVertical: SPACE.medium,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
}));
