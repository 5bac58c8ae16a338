import React, { useState } from 'react';
import {
  EmptyState,
  ErrorLine,
  FactRow,
  Page,
  Panel,
  PillButton,
} from '../../components';
import type { Backup } from '../../core/backup';
import { useStoreDispatch, useTask } from '../../hooks';
import {
  pickBackupFile,
  unlockBackup,
  type BackupFile,
} from '../../redux/thunks/backup-thunks';
import type { RouteProps } from '../../types/routes';
import { PassphraseField } from './PassphraseField';
import { RestoreReview } from './RestoreReview';

export function RestoreScreen({
  navigation,
}: RouteProps<'Restore'>): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const picking = useTask();
  const unlocking = useTask();
  const [file, setFile] = useState<BackupFile | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [backup, setBackup] = useState<Backup | null>(null);

  const pick = (): Promise<void> =>
    picking.run(async () => {
      const picked = await dispatch(pickBackupFile());
      if (picked) {
        // Running a task clears the last file's error.
        await unlocking.run(async () => setFile(picked));
      }
    });

  if (backup) {
    return <RestoreReview backup={backup} onLeave={navigation.goBack} />;
  }
  if (!file) {
    return (
      <Page
        title="Restore a backup"
        onBack={navigation.goBack}
        footer={
          <>
            <ErrorLine message={picking.error} />
            <PillButton
              label="Choose the backup file"
              busy={picking.busy}
              onPress={pick}
            />
          </>
        }
      >
        <EmptyState
          picture="restore"
          title="Bring back your history"
          text="You need the file made with Back up in Settings, and its passphrase. You see what it holds before anything is replaced."
        />
      </Page>
    );
  }

  const unlock = (): Promise<void> =>
    unlocking.run(async () =>
      setBackup(await dispatch(unlockBackup(file, passphrase))),
    );
  return (
    <Page
      title="Restore a backup"
      onBack={navigation.goBack}
      footer={
        <PillButton
          label="Open backup"
          busy={unlocking.busy}
          onPress={unlock}
        />
      }
    >
      <PassphraseField
        autoFocus
        label="Passphrase"
        autoComplete="current-password"
        returnKeyType="go"
        value={passphrase}
        error={unlocking.error ?? undefined}
        onChange={setPassphrase}
        onSubmitEditing={unlock}
      />
      <Panel>
        <FactRow label="File" value={file.name} />
        <ErrorLine message={picking.error} />
        <PillButton
          compact
          kind="secondary"
          label="Choose another file"
          disabled={unlocking.busy}
          onPress={pick}
        />
      </Panel>
    </Page>
  );
}
