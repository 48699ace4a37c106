import { StyleSheet, View } from 'react-native';

import { useArrived } from '../hooks/useArrived';

/** Lies over its siblings for a moment after they come into view, so that the second touch of a double tap chooses nothing. */
export function DoubleTapCover({ inView }: { inView?: boolean }) {
  return useArrived(inView) ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
