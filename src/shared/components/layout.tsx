import { StyleSheet, View, type ViewProps } from 'react-native';

import { ROUND, SHADOW, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Txt } from './Txt';

type Gap = keyof typeof SPACE;

/** Children one under another. `grow` takes the rest of a `Line`. */
export function Column({ gap = 'md', grow, style, ...rest }: ViewProps & { gap?: Gap; grow?: boolean }) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side, on one line. */
export function Line({ gap = 'md', style, ...rest }: ViewProps & { gap?: Gap }) {
  return <View {...rest} style={[styles.line, { gap: SPACE[gap] }, style]} />;
}

/** Children side by side, wrapping where the screen is narrow or the text large. */
export function Cluster({ gap = 'sm', spread, style, ...rest }: ViewProps & { gap?: Gap; spread?: boolean }) {
  return <View {...rest} style={[styles.cluster, { gap: SPACE[gap] }, spread && styles.spread, style]} />;
}

/** The fill and edge of a card. */
export function useSurface() {
  const { color } = useTheme();
  return { backgroundColor: color.surface, borderColor: color.hairline };
}

/** `flush` is for a card of `Row`s, which bring their own padding. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  return <View {...rest} style={[styles.card, useSurface(), flush ? styles.flush : styles.padded, style]} />;
}

/** One row of a card that a virtualised list draws a row at a time. */
export function CardSlice({ first, last, style, ...rest }: ViewProps & { first: boolean; last: boolean }) {
  return <View {...rest} style={[styles.slice, useSurface(), first && styles.firstSlice, last && styles.lastSlice, style]} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Txt variant="heading" role="heading" aria-level={2} style={styles.sectionTitle}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  card: { borderWidth: 1, borderRadius: ROUND.card, boxShadow: SHADOW.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  // The last row's own hairline closes the card.
  flush: { overflow: 'hidden', borderBottomWidth: 0 },
  slice: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: ROUND.card, borderTopRightRadius: ROUND.card, overflow: 'hidden' },
  lastSlice: { borderBottomLeftRadius: ROUND.card, borderBottomRightRadius: ROUND.card, overflow: 'hidden' },
  sectionTitle: { marginTop: SPACE.sm },
});
