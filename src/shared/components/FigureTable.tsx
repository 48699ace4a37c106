import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './layout';
import { Txt } from './Txt';

interface Props {
  /** For screen readers. */
  label: string;
  columns: readonly string[];
  /** Each a name, then its figures. */
  rows: readonly (readonly string[])[];
}

/** A short table of figures. Where a row is too wide, a figure moves to the next line whole. */
export function FigureTable({ label, columns, rows }: Props) {
  const { color } = useTheme();
  return (
    <Card flush role="table" aria-label={label}>
      {[columns, ...rows].map((cells, row) => (
        <View key={row} role="row" style={[styles.row, { borderColor: color.hairline }]}>
          {cells.map((cell, column) => (
            <Txt
              key={column}
              role={row === 0 ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
              variant={row === 0 ? 'small' : column === 0 ? 'meta' : 'label'}
              style={column === 0 ? styles.name : styles.figure}>
              {cell}
            </Txt>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
  },
  name: { flexGrow: 1 },
  figure: { minWidth: '25%', textAlign: 'right' },
});
