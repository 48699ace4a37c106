import { StyleSheet, View } from 'react-native';

import { ROUND, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useHue } from '../hooks/useHue';
import { useStacked } from '../hooks/useTextSize';
import { Column } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange }: Props) {
  const hue = useHue();
  const { color } = useTheme();
  const stacked = useStacked();
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)} style={stacked ? styles.stack : styles.row}>
      <Column gap="xxs" grow={!stacked}>
        <Txt variant="strong">{label}</Txt>
        {hint ? <Txt variant="meta">{hint}</Txt> : null}
      </Column>
      <View
        style={[styles.track, value ? { backgroundColor: hue.ink, alignItems: 'flex-end' } : { backgroundColor: color.outline }]}>
        <View style={[styles.thumb, { backgroundColor: color.surface }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stack: { gap: SPACE.sm },
  track: { width: 52, padding: 3, borderRadius: ROUND.full },
  thumb: { width: 26, height: 26, borderRadius: ROUND.full },
});
