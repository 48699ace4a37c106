import { InteractionManager, View, type CellRendererProps } from 'react-native';

// With a deadline, a list draws further rows on a timer, as on a phone. Without one it waits for the browser to call itself idle,
// which after a scroll Chromium may never do.
InteractionManager.setDeadline(100);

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
