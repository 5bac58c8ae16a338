import React, { useMemo, useState } from 'react';
import {
  EmptyState,
  ErrorLine,
  FactRow,
  Heading,
  Notice,
  Page,
  Panel,
  PillButton,
  Words,
} from '../../components';
import { staysLostTo, type Backup } from '../../core/backup';
import { counted, formatDay } from '../../core/calendar';
import { isOwnRule } from '../../core/rules';
import { useStoreDispatch, useStoreValue, useTask } from '../../hooks';
import { selectRules, selectStays } from '../../redux/selectors';
import { restoreBackup } from '../../redux/thunks/backup-thunks';

interface ContentsProps extends Pick<Backup, 'stays' | 'rules'> {
  title: string;
}

function Contents({ title, stays, rules }: ContentsProps): React.JSX.Element {
  return (
    <Panel>
      <Heading>{title}</Heading>
      <FactRow label="Stays" value={String(stays.length)} />
      {stays.length > 0 && (
        <FactRow
          label="Latest arrival"
          value={formatDay(stays[stays.length - 1].arrival)}
        />
      )}
      <FactRow
        label="Rules of your own"
        value={String(rules.filter(isOwnRule).length)}
      />
    </Panel>
  );
}

interface RestoreReviewProps {
  backup: Backup;
  onLeave: () => void;
}

export function RestoreReview({
  backup,
  onLeave,
}: RestoreReviewProps): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const task = useTask();
  const stays = useStoreValue(selectStays);
  const rules = useStoreValue(selectRules);
  const [restored, setRestored] = useState(false);
  const lost = useMemo(() => staysLostTo(backup, stays), [backup, stays]);
  const hasData = stays.length > 0 || rules.some(isOwnRule);

  if (restored) {
    return (
      <Page
        title="Restore a backup"
        onBack={onLeave}
        footer={<PillButton label="Done" onPress={onLeave} />}
      >
        <EmptyState
          picture="check"
          title={`${counted(backup.stays.length, 'stay')} restored`}
          text={`Add any travel since ${formatDay(
            backup.madeOn,
          )}, so that your counts are right.`}
        />
      </Page>
    );
  }
  const restore = async (): Promise<void> => {
    await dispatch(restoreBackup(backup));
    setRestored(true);
  };
  return (
    <Page
      title="Restore a backup"
      onBack={onLeave}
      footer={
        <>
          <ErrorLine message={task.error} />
          <PillButton
            kind={hasData ? 'danger' : 'primary'}
            label={hasData ? 'Replace my data' : 'Restore'}
            busy={task.busy}
            onPress={() => task.run(restore)}
          />
        </>
      }
    >
      {lost > 0 && (
        <Notice
          tone="warning"
          title={`${counted(lost, 'stay')} on this phone will be lost`}
          text="Whatever you added or changed since the backup is replaced. To keep a copy, go back and make a backup first."
        />
      )}
      <Contents
        title={`Backup of ${formatDay(backup.madeOn)}`}
        stays={backup.stays}
        rules={backup.rules}
      />
      {hasData && (
        <Contents title="On this phone now" stays={stays} rules={rules} />
      )}
      <Words tone="dim">
        The backup replaces every stay, rule and setting on this phone. The
        vault and the upgrade stay as they are. Travel after the day of the
        backup has to be added again.
      </Words>
    </Page>
  );
}
