import React, { useMemo } from 'react';
import { ErrorLine, ListPage, Notice, PillButton } from '../../components';
import { counted } from '../../core/calendar';
import { planImport, type ImportPlan, type ReadRow } from '../../core/import';
import { useStoreValue, type Task } from '../../hooks';
import { selectStays, selectToday } from '../../redux/selectors';
import { PreviewLine, type Line } from './PreviewLine';

interface ImportPreviewProps {
  task: Task;
  rows: readonly ReadRow[];
  /** How many stays were saved; null until then. */
  added: number | null;
  onSave: () => void;
  onDone: () => void;
  onBack: () => void;
}

function group(title: string, lines: readonly Line[]): Line[] {
  return lines.length === 0 ? [] : [`${title} (${lines.length})`, ...lines];
}

function linesOf(plan: ImportPlan, saved: boolean): Line[] {
  return group('Cannot be used', plan.problems).concat(
    group('To add', [...plan.toAdd].reverse()),
    group(
      saved ? 'In your log' : 'Already in your log',
      [...plan.alreadyThere].reverse(),
    ),
  );
}

function Outcome({
  plan,
  added,
}: {
  plan: ImportPlan;
  added: number | null;
}): React.JSX.Element {
  const { toAdd, alreadyThere, problems } = plan;
  const toCome =
    toAdd.length === 0
      ? 'Nothing new to add'
      : `${counted(toAdd.length, 'stay')} to add`;
  const sentences = [
    problems.length > 0 &&
      `${counted(
        problems.length,
        'row',
      )} cannot be used, and your counts will miss those days. Correct the sheet and import it again: no stay is added twice.`,
    added === null &&
      alreadyThere.length > 0 &&
      `Your log already has ${counted(alreadyThere.length, 'stay')} of these.`,
    toAdd.length > 0 && 'Check the dates below. Nothing is saved yet.',
  ];
  const calm = added === null ? 'plain' : 'ok';
  return (
    <Notice
      tone={problems.length > 0 ? 'warning' : calm}
      title={added === null ? toCome : `${counted(added, 'stay')} added`}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function ImportPreview({
  task,
  rows,
  added,
  onSave,
  onDone,
  onBack,
}: ImportPreviewProps): React.JSX.Element {
  const stays = useStoreValue(selectStays);
  const today = useStoreValue(selectToday);
  const plan = useMemo(
    () => planImport(rows, stays, today),
    [rows, stays, today],
  );
  const lines = useMemo(() => linesOf(plan, added !== null), [plan, added]);
  const count = plan.toAdd.length;
  return (
    <ListPage
      // Starts again at the top, where the result of the save is.
      key={String(added)}
      title="Import stays"
      onBack={onBack}
      footer={
        <>
          <ErrorLine message={task.error} />
          <PillButton
            label={count === 0 ? 'Done' : `Add ${counted(count, 'stay')}`}
            busy={task.busy}
            onPress={count === 0 ? onDone : onSave}
          />
        </>
      }
      list={{
        data: lines,
        // Nothing in the list takes the focus, so a keyboard needs this to scroll.
        tabIndex: 0,
        ItemSeparatorComponent: null,
        keyExtractor: (_, index) => String(index),
        renderItem: ({ item }) => <PreviewLine line={item} today={today} />,
      }}
    >
      <Outcome plan={plan} added={added} />
    </ListPage>
  );
}
