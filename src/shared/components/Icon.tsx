// By its own path: the package's index would bundle every icon font.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { ROUND, SIZE, type HueName, type Tone } from '../constants/theme';
import { useTint } from '../hooks/useHue';
import { Txt } from './Txt';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

/** Icons only decorate: the control that holds one carries the label. */
export function Icon({ name, color, size = 20 }: { name: IconName; color: string; size?: number }) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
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
  tile: { borderRadius: ROUND.control, alignItems: 'center', justifyContent: 'center' },
});
