import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useTextSize } from '../hooks/useTextSize';

const VARIANTS = StyleSheet.create({
  title: { fontFamily: FONT.bold, fontSize: 24 },
  figure: { fontFamily: FONT.bold, fontSize: 20 },
  heading: { fontFamily: FONT.bold, fontSize: 16 },
  strong: { fontFamily: FONT.semibold, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 16 },
  label: { fontFamily: FONT.semibold, fontSize: 14 },
  meta: { fontFamily: FONT.regular, fontSize: 14 },
  small: { fontFamily: FONT.semibold, fontSize: 12 },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** A role from `useTheme` or `useHue`. */
  color?: string;
  centered?: boolean;
}

/** "190 g" stays on one line. Only what is drawn has the no-break space, and `cleanText` takes it out of anything pasted back. */
const BEFORE_UNIT = /(\d) (?=(?:kg|g|mg|ml|cl|l|oz|lb)\b)/gi;

/** All text in the app. */
export function Txt({ variant = 'body', tone, color, centered, style, children, ...rest }: Props) {
  const theme = useTheme();
  const plain = variant === 'meta' || variant === 'small' ? theme.color.secondary : theme.color.text;
  const ink = color ?? (tone ? theme.tones[tone].ink : plain);
  const [maxScale, sized] = useTextSize(VARIANTS[variant].fontSize, rest.maxFontSizeMultiplier);
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[styles.base, VARIANTS[variant], sized, { color: ink }, centered && styles.centered, style]}>
      {typeof children === 'string' ? children.replace(BEFORE_UNIT, '$1\u00A0') : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
