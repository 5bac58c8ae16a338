import React, { useState } from 'react';
import { DiscardSheet } from '../../components';
import {
  Question,
  readSheet,
  type Answers,
  type ReadRow,
} from '../../core/import';
import { useLeaveGuard, useStoreDispatch, useTask } from '../../hooks';
import { importStays, pickHistoryFile } from '../../redux/thunks/import-thunks';
import type { RouteProps } from '../../types/routes';
import { ImportPreview } from './ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { ImportSource } from './ImportSource';

interface Reading {
  readonly text: string;
  readonly answers: Answers;
  readonly outcome: ReadRow[] | Question;
}

export function ImportScreen({
  navigation,
}: RouteProps<'Import'>): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const task = useTask();
  const [pasted, setPasted] = useState('');
  // One for each question answered, so that Back takes an answer back.
  const [readings, setReadings] = useState<readonly Reading[]>([]);
  const [added, setAdded] = useState<number | null>(null);
  const guard = useLeaveGuard(pasted.trim() !== '' && added === null);

  const read = async (text: string, answers: Answers = {}): Promise<void> => {
    const outcome = readSheet(text, answers);
    setReadings([...readings, { text, answers, outcome }]);
  };
  const readFile = async (): Promise<void> => {
    const file = await dispatch(pickHistoryFile());
    if (file) {
      await read(file.text);
    }
  };
  const stepBack = (): Promise<void> =>
    task.run(async () => setReadings(readings.slice(0, -1)));

  const step = (): React.JSX.Element => {
    if (readings.length === 0) {
      return (
        <ImportSource
          task={task}
          pasted={pasted}
          onPaste={setPasted}
          onChooseFile={() => task.run(readFile)}
          onReadPasted={() => task.run(() => read(pasted))}
          onBack={navigation.goBack}
        />
      );
    }
    const { text, answers, outcome } = readings[readings.length - 1];
    return outcome instanceof Question ? (
      <ImportQuestion
        question={outcome}
        error={task.error}
        onAnswer={answer =>
          task.run(() => read(text, { ...answers, ...answer }))
        }
        onBack={stepBack}
      />
    ) : (
      <ImportPreview
        task={task}
        rows={outcome}
        added={added}
        onSave={() =>
          task.run(async () => setAdded(await dispatch(importStays(outcome))))
        }
        onDone={guard.leave}
        onBack={added === null ? stepBack : guard.leave}
      />
    );
  };

  return (
    <>
      {step()}
      <DiscardSheet guard={guard} />
    </>
  );
}
