import { StyleSheet, type ViewProps } from 'react-native';

import { COLOR, SPACE } from '../constants/theme';
import { Column } from './layout';

/** Free-form content where a `Row` would go: in a flush `Card` or a `PagedList`. */
export function Panel({ style, ...rest }: ViewProps) {
  return <Column gap="sm" {...rest} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderBottomWidth: 1, borderBottomColor: COLOR.hairline },
});
