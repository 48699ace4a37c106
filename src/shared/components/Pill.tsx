import { StyleSheet, View } from 'react-native';

import { ROUND, SPACE, type Tone } from '../constants/theme';
import { useTint } from '../hooks/useHue';
import { Txt } from './Txt';

/** A status, always in words: colour alone never carries it. */
export function Pill({ label, tone }: { label: string; tone?: Tone }) {
  const { ink, soft } = useTint(tone);
  return (
    <View style={[styles.pill, { backgroundColor: soft }]}>
      <Txt variant="small" color={ink}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: ROUND.control,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
  },
});
