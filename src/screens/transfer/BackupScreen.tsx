import React, { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import {
  EmptyState,
  ErrorLine,
  Notice,
  Page,
  PillButton,
  Words,
} from '../../components';
import { MIN_PASSPHRASE_LENGTH, newPassphraseSchema } from '../../core/backup';
import { counted } from '../../core/calendar';
import { useStoreDispatch, useStoreValue, useTask } from '../../hooks';
import { shareBackup } from '../../redux/thunks/backup-thunks';
import type { RouteProps } from '../../types/routes';
import { PassphraseField } from './PassphraseField';

const FIELDS = [
  {
    name: 'passphrase',
    label: 'Passphrase',
    hint: `At least ${MIN_PASSPHRASE_LENGTH} characters. Nobody can open the backup without it, or recover it for you.`,
  },
  { name: 'repeated', label: 'Passphrase again', hint: undefined },
] as const;

export function BackupScreen({
  navigation,
}: RouteProps<'Backup'>): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const task = useTask();
  const stayCount = useStoreValue(state => state.stays.length);
  const [shared, setShared] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', repeated: '' },
  });
  const submit = handleSubmit(({ passphrase }) =>
    task.run(async () => setShared(await dispatch(shareBackup(passphrase)))),
  );

  if (shared) {
    return (
      <Page
        title="Back up"
        onBack={navigation.goBack}
        footer={<PillButton label="Done" onPress={navigation.goBack} />}
      >
        <EmptyState
          picture="backup"
          title="Backup made"
          text="Check that the file arrived where you sent it, and keep it somewhere other than this phone. On a new phone, choose Restore a backup."
        />
      </Page>
    );
  }
  return (
    <Page
      title="Back up"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorLine message={task.error} />
          <PillButton label="Make backup" busy={task.busy} onPress={submit} />
        </>
      }
    >
      <Words>
        {`Your data is left out of cloud backups, so a new phone starts empty. This makes one encrypted file with your ${counted(
          stayCount,
          'stay',
        )}, your rules and your settings.`}
      </Words>
      <Notice
        icon="lock"
        title="Vault documents are not in the backup"
        text="Keep your own copies of them. The upgrade is not in it either: your store account restores that."
      />
      {FIELDS.map(({ name, label, hint }) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState }) => (
            <PassphraseField
              {...field}
              label={label}
              hint={hint}
              autoComplete="new-password"
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Page>
  );
}
