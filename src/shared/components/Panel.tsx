import { StyleSheet, type ViewProps } from 'react-native';

import { SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Column } from './layout';

/** Free-form content where a `Row` would go: in a flush `Card` or a `PagedList`. */
export function Panel({ style, ...rest }: ViewProps) {
  const { color } = useTheme();
  return <Column gap="sm" {...rest} style={[styles.panel, { borderColor: color.hairline }, style]} />;
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderBottomWidth: 1 },
});
