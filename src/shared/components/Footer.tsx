import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE, TEXT_SCALE } from '../constants/theme';
import { MaxTextScale } from '../hooks/useTextSize';
import { DoubleTapCover } from './DoubleTapCover';

/** The main buttons of a screen or a sheet. */
export function Footer({ inView, style, children }: { inView?: boolean; style: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <View style={[style, styles.footer]}>
      <MaxTextScale value={TEXT_SCALE.pinned}>{children}</MaxTextScale>
      <DoubleTapCover inView={inView} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
});
