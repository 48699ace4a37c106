import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useStacked } from '../hooks/useTextSize';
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

/**
 * A short table of figures. Where a row is too wide, a figure moves to the next line whole. Large text leaves no room for
 * several columns, so each figure then has its own line and its column's name.
 */
export function FigureTable({ label, columns, rows }: Props) {
  const { color } = useTheme();
  const stacked = useStacked() && columns.length > 2;
  const named = (cells: readonly string[]) => cells.map((cell, column) => (column === 0 ? cell : `${columns[column]}: ${cell}`));
  const lines = stacked ? [columns.slice(0, 1), ...rows.map(named)] : [columns, ...rows];
  return (
    <Card flush role="table" aria-label={label}>
      {lines.map((cells, row) => (
        <View key={row} role="row" style={[styles.row, { borderColor: color.hairline }]}>
          {cells.map((cell, column) => (
            <Txt
              key={column}
              role={row === 0 ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
              variant={row === 0 ? 'small' : column === 0 ? 'meta' : 'label'}
              style={stacked ? styles.ownLine : column === 0 ? styles.name : styles.figure}>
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
  ownLine: { width: '100%' },
  name: { flexGrow: 1 },
  figure: { minWidth: '25%', textAlign: 'right' },
});
