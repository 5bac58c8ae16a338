import React from 'react';
import {
  ErrorLine,
  FactRow,
  Page,
  Panel,
  PillButton,
  TextField,
  Words,
} from '../../components';
import type { Task } from '../../hooks';

interface ImportSourceProps {
  task: Task;
  pasted: string;
  onPaste: (text: string) => void;
  onChooseFile: () => void;
  onReadPasted: () => void;
  onBack: () => void;
}

export function ImportSource({
  task,
  pasted,
  onPaste,
  onChooseFile,
  onReadPasted,
  onBack,
}: ImportSourceProps): React.JSX.Element {
  const hasPasted = pasted.trim() !== '';
  return (
    <Page
      title="Import stays"
      onBack={onBack}
      footer={
        <>
          <ErrorLine message={task.error} />
          <PillButton
            label={hasPasted ? 'Read pasted cells' : 'Choose a file'}
            busy={task.busy}
            onPress={hasPasted ? onReadPasted : onChooseFile}
          />
        </>
      }
    >
      <Words>
        Bring in trips from a spreadsheet: choose a CSV or tab-separated file,
        or paste its cells. You see every stay before anything is saved.
      </Words>
      <Panel>
        <Words strong>One row for each stay, in any column order</Words>
        <FactRow label="Country" value="France, FR or FRA" />
        <FactRow label="Arrival" value="1 Mar 2026 or 2026-03-01" />
        <FactRow label="Departure" value="Empty if still there" />
        <FactRow label="Note" value="Optional" />
      </Panel>
      <TextField
        multiline
        label="Pasted cells"
        hint="Copy the headings too, if there are any."
        numberOfLines={6}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChange={onPaste}
      />
      {hasPasted && (
        <PillButton
          compact
          kind="secondary"
          label="Choose a file instead"
          onPress={onChooseFile}
        />
      )}
    </Page>
  );
}
