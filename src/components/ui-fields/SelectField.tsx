import React from 'react';
import { Keyboard } from 'react-native';
import { Tappable } from '../ui-buttons';
import { Glyph } from '../ui-images';
import { Words } from '../ui-texts';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps extends FieldLabels {
  value: string | null;
  placeholder: string;
  leading?: React.ReactNode;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet to choose from. */
export function SelectField({
  value,
  placeholder,
  leading,
  onPress,
  ...labels
}: SelectFieldProps): React.JSX.Element {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, styles.padded, !!labels.error && styles.invalid]}
      >
        {leading}
        <Words grow variant="row" tone={value === null ? 'dim' : 'plain'}>
          {value ?? placeholder}
        </Words>
        <Glyph name="down" size={18} tone="dim" />
      </Tappable>
    </FieldFrame>
  );
}
