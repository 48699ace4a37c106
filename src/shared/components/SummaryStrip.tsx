import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '../constants/theme';
import { Card } from './layout';
import { Txt } from './Txt';

/** A few figures side by side. A long one moves to a line of its own, so that no number breaks. */
export function SummaryStrip({ figures }: { figures: readonly { label: string; value: string; tone?: Tone }[] }) {
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.figure}>
          <Txt variant="small" centered style={styles.label}>
            {label}
          </Txt>
          <Txt variant="figure" centered tone={tone} maxFontSizeMultiplier={1.6}>
            {value}
          </Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, maxWidth: '100%', gap: SPACE.xxs },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
