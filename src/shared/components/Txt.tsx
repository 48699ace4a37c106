import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLOR, FONT } from '../constants/theme';
import { useTextSize } from '../hooks/useTextSize';

const VARIANTS = StyleSheet.create({
  title: { fontFamily: FONT.bold, fontSize: 24 },
  figure: { fontFamily: FONT.bold, fontSize: 20 },
  heading: { fontFamily: FONT.bold, fontSize: 16 },
  strong: { fontFamily: FONT.semibold, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 16 },
  label: { fontFamily: FONT.semibold, fontSize: 14 },
  meta: { fontFamily: FONT.regular, fontSize: 14, color: COLOR.secondary },
  small: { fontFamily: FONT.semibold, fontSize: 12, color: COLOR.secondary },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: string;
  centered?: boolean;
}

/** All text in the app. */
export function Txt({ variant = 'body', color, centered, style, ...rest }: Props) {
  const [maxScale, sized] = useTextSize(VARIANTS[variant].fontSize, rest.maxFontSizeMultiplier);
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[styles.base, VARIANTS[variant], sized, color !== undefined && { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: COLOR.text, fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
