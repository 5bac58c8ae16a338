import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { Column, MenuRow, Section } from '../../components';
import { useStoreValue } from '../../hooks';
import { selectSettings } from '../../redux/selectors';
import { OutcomeNotice } from './OutcomeNotice';
import { useUpgradeRequest } from './useUpgradeRequest';

export function UpgradeSettings(): React.JSX.Element {
  const navigation = useNavigation();
  const { isPro } = useStoreValue(selectSettings);
  const requests = useUpgradeRequest();

  return (
    <Section title="Purchase">
      <Column gap="none">
        <MenuRow
          icon="upgrade"
          label="Upgrade"
          value={isPro ? 'Owned' : undefined}
          hint="Unlimited rules and exports"
          onPress={() => navigation.navigate('Upgrade')}
        />
        <MenuRow
          icon="restore"
          label="Restore purchase"
          value={requests.running ? 'Asking the store' : undefined}
          disabled={requests.running !== null}
          trailing={null}
          onPress={() => requests.send('restore')}
        />
      </Column>
      <OutcomeNotice requests={requests} isPro={isPro} />
    </Section>
  );
}
