import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { COLOR, HUES, ROUND, SIZE, SPACE } from '../constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_MS = 10_000;

const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

export function dismissToast(): void {
  useToast.setState({ current: null });
}

/** Says that something was done. It follows the user to the next screen, and never covers a button. */
export function toast(message: string, action?: Toast['action']): void {
  const current = { message, action };
  useToast.setState({ current });
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => useToast.getState().current === current && dismissToast(), SHOWN_MS);
}

export function ToastSlot() {
  const current = useToast((state) => state.current);
  if (!current) return null;
  const { message, action } = current;
  return (
    <View style={styles.frame}>
      <View role="status" testID="toast" style={styles.toast}>
        <Txt variant="label" color={COLOR.white} numberOfLines={3} style={styles.message}>
          {message}
        </Txt>
        {action && (
          <Tap
            style={styles.button}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}>
            <Txt variant="heading" color={HUES.sky.soft}>
              {action.label}
            </Txt>
          </Tap>
        )}
        <Tap aria-label="Dismiss" onPress={dismissToast} style={styles.button}>
          <Icon name="close" color={COLOR.white} />
        </Tap>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: SIZE.page, alignSelf: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: ROUND.control,
    backgroundColor: COLOR.text,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
