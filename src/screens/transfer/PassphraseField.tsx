import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  LinkButton,
  TextField,
  type TextFieldProps,
} from '../../components';
import { SPACE } from '../../themes';

export function PassphraseField(props: TextFieldProps): React.JSX.Element {
  const [shown, setShown] = useState(false);
  const action = shown ? 'Hide' : 'Show';
  return (
    <TextField
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Column style={styles.toggle}>
          <LinkButton
            label={action}
            spokenLabel={`${action} ${props.label.toLowerCase()}`}
            onPress={() => setShown(!shown)}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingRight: SPACE.medium } });
