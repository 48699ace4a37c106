import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE, TEXT_SCALE } from '../constants/theme';
import { useArrived } from '../hooks/useArrived';
import { MaxTextScale } from '../hooks/useTextSize';

/** The main buttons of a screen or a sheet. A cover takes the touches until it has arrived. */
export function Footer({ inView, style, children }: { inView?: boolean; style: StyleProp<ViewStyle>; children: ReactNode }) {
  const arrived = useArrived(inView);
  return (
    <View style={[style, styles.footer]}>
      <MaxTextScale value={TEXT_SCALE.pinned}>{children}</MaxTextScale>
      {!arrived && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
});
