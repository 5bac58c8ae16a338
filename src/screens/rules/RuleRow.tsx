import React from 'react';
import { StyleSheet } from 'react-native';
import { Column, MenuRow, Row, SwitchTrack, Tappable } from '../../components';
import { termsOf } from '../../core/rule-form';
import type { Rule } from '../../core/rules';
import { HEIGHT, SPACE } from '../../themes';

interface RuleRowProps {
  rule: Rule;
  onOpen: () => void;
  onSwitch: (enabled: boolean) => void;
}

export function RuleRow({
  rule,
  onOpen,
  onSwitch,
}: RuleRowProps): React.JSX.Element {
  const terms = termsOf(rule);
  return (
    <Row>
      <Column grow>
        <MenuRow
          label={rule.name}
          hint={terms}
          aria-label={`Open ${rule.name}, ${terms}`}
          onPress={onOpen}
        />
      </Column>
      <Tappable
        role="switch"
        aria-label={rule.name}
        aria-checked={rule.enabled}
        onPress={() => onSwitch(!rule.enabled)}
        style={styles.toggle}
      >
        <SwitchTrack on={rule.enabled} />
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    justifyContent: 'center',
    minHeight: HEIGHT.row,
    paddingLeft: SPACE.small,
  },
});
