import { screen } from '@testing-library/react-native';
import Biometrics from 'react-native-biometrics';
import { openTab, tap } from '../support/actions';
import { restartApp } from '../support/app';
import { addDocument, everythingMounted, openVault } from '../support/vault';

test.each(['fail', 'cancel'])(
  'acceptance 9: a check that ends in "%s" shows no document data and offers Retry',
  async answer => {
    await openVault();
    await addDocument();
    const { store } = await restartApp();

    Biometrics.__answer(answer);
    await openTab('Vault');
    expect(screen.getByText('The vault is still locked')).toBeVisible();
    expect(everythingMounted() + JSON.stringify(store.getState())).not.toMatch(
      /Blue passport|PA4471908|14 May|2031/,
    );

    Biometrics.__answer('pass');
    await tap('Retry');
    expect(screen.getByText('Blue passport')).toBeVisible();
    expect(everythingMounted()).toContain('Blue passport');
  },
);
