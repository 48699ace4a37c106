import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

/** Below this height, as with the keyboard open on most phones, headers and footers give way to the fields. A phone's browser shrinks the window itself. */
const CRAMPED_HEIGHT = 540;

const [SHOWS, HIDES] =
  Platform.OS === 'ios' ? (['keyboardWillShow', 'keyboardWillHide'] as const) : (['keyboardDidShow', 'keyboardDidHide'] as const);

const CrampedContext = createContext(false);

export const useCramped = (): boolean => use(CrampedContext);

/**
 * Keeps its children above the keyboard. It must start at the top of the screen. `KeyboardAvoidingView` only hears of a
 * keyboard that opens after it has mounted, which would leave Save covered on a form that follows another.
 */
export function KeyboardRoom({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [keyboard, setKeyboard] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));
  useEffect(() => {
    const shown = Keyboard.addListener(SHOWS, (event) => setKeyboard(event.endCoordinates));
    const hidden = Keyboard.addListener(HIDES, () => setKeyboard(undefined));
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, []);
  // With "prefer cross-fade transitions" on, iOS gives the keyboard's top as 0.
  const room = keyboard ? Math.min(height, keyboard.screenY || window.height - keyboard.height) : height;
  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
      style={[styles.fill, style, { paddingBottom: height - room }]}>
      <CrampedContext value={keyboard ? room < CRAMPED_HEIGHT : window.height < CRAMPED_HEIGHT}>{children}</CrampedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
