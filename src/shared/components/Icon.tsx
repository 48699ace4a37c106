import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import { StyleSheet, Text, View } from 'react-native';

import { GLYPHS } from '../constants/glyphs';
import { ROUND, SIZE, type HueName, type Tone } from '../constants/theme';
import { useTint } from '../hooks/useHue';
import { Txt } from './Txt';

export type IconName = keyof typeof GLYPHS;

const ICON_FAMILY = 'material-community';
export const ICON_FONT = { [ICON_FAMILY]: iconFont };

/** Icons only decorate: the control that holds one carries the label. */
export function Icon({ name, color, size = 20 }: { name: IconName; color: string; size?: number }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { color, fontSize: size }]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

/** The soft-tint square that starts a row. */
export function IconTile({ name, tone, hue, size = SIZE.badge }: { name: IconName; tone?: Tone; hue?: HueName; size?: number }) {
  const { ink, soft } = useTint(tone, hue);
  return (
    <View style={[styles.tile, { backgroundColor: soft, width: size, height: size }]}>
      <Icon name={name} color={ink} size={size * 0.55} />
    </View>
  );
}

/** Stands in for a photo: the first letter of a product's or a party's name. */
export function InitialTile({ name, size = SIZE.badge }: { name: string; size?: number }) {
  const { ink, soft } = useTint();
  const [initial] = name;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: soft, width: size, height: size }]}>
      <Txt variant={size > SIZE.control ? 'title' : 'heading'} color={ink} maxFontSizeMultiplier={1}>
        {initial?.toUpperCase()}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FAMILY, userSelect: 'none' },
  tile: { borderRadius: ROUND.control, alignItems: 'center', justifyContent: 'center' },
});
