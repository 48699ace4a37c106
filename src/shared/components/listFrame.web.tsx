import { View, type CellRendererProps } from 'react-native';

/** A list keeps the rows around the focus drawn, but only if it hears of the focus, and the web's `View` drops `onFocusCapture`. */
export function CellFrame({ onFocusCapture, onLayout, children }: CellRendererProps<unknown>) {
  return (
    <View onFocus={onFocusCapture as () => void} onLayout={onLayout}>
      {children}
    </View>
  );
}

/** In a flex column, a change to one row lays out every row again. */
export const ROWS_STYLE = { display: 'block' };
