import React from 'react';
import { View } from 'react-native';
import { GRID_TEXT_SCALE, RADIUS, SPACE, themedStyles } from '../../themes';
import { Words } from '../ui-texts';

interface TableProps {
  label: string;
  columns: readonly string[];
  rows: readonly (readonly string[])[];
  /** The index of the row to pick out. */
  marked?: number;
}

export function Table({
  label,
  columns,
  rows,
  marked,
}: TableProps): React.JSX.Element {
  const styles = useStyles();
  const cell = { grow: true, maxFontSizeMultiplier: GRID_TEXT_SCALE } as const;
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map((column, index) => (
          <Words
            key={column}
            {...cell}
            role="columnheader"
            variant="caption"
            tone="dim"
            style={index > 0 && styles.number}
          >
            {column}
          </Words>
        ))}
      </View>
      {rows.map((row, at) => (
        <View
          key={row[0]}
          role="row"
          accessible
          aria-label={row
            .map((value, index) => `${columns[index]}: ${value}`)
            .join(', ')}
          style={[styles.row, at === marked && styles.marked]}
        >
          {row.map((value, index) => (
            <Words
              key={index}
              {...cell}
              role="cell"
              strong={at === marked}
              style={index > 0 && styles.number}
            >
              {value}
            </Words>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    padding: SPACE.small,
  },
  head: {
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  number: { textAlign: 'right' },
  marked: {
    borderWidth: 1,
    borderColor: palette.warning,
    borderRadius: RADIUS.item,
  },
}));
