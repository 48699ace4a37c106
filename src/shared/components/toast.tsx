import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { FIXED, ROUND, SIZE, SPACE } from '../constants/theme';
import { DOUBLE_TAP_MS } from '../hooks/useArrived';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { useCramped } from './KeyboardRoom';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_MS = 10_000;
const NOTICED_MS = 200;

const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

function dismissToast(): void {
  useToast.setState({ current: null });
}

/** The toast that has been up for longer than a double tap, whose second touch on Save is not the user moving on. */
let settled: Toast | null = null;
/** The settled toast when the user last touched a screen. */
let seen: Toast | null = null;

function noteTouch(): false {
  seen = settled;
  return false;
}

function dismissIfSeen(): void {
  if (seen && seen === useToast.getState().current) dismissToast();
}

/** Goes round all screens, to tell a screen that the user opened from one that a save led to. */
export function ToastArea({ children }: { children: ReactNode }) {
  return (
    <View style={styles.area} onStartShouldSetResponderCapture={noteTouch}>
      {children}
    </View>
  );
}

/** Says that something was done. It follows to the screen that a save leads to, and ends when the user leaves that. */
export function toast(message: string, action?: Toast['action']): void {
  const current = { message, action };
  setTimeout(() => (settled = current), DOUBLE_TAP_MS);
  useToast.setState({ current });
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => useToast.getState().current === current && dismissToast(), SHOWN_MS);
}

/** Says that `work` is under way, if it takes long enough to be noticed. */
export async function toastWhileSlow<T>(message: string, work: Promise<T>): Promise<T> {
  const current = { message };
  const timer = setTimeout(() => useToast.setState({ current }), NOTICED_MS);
  return work.finally(() => {
    clearTimeout(timer);
    if (useToast.getState().current === current) dismissToast();
  });
}

/** Only the screen in view has one. It never covers a field or a main button. */
export function ToastSlot() {
  useEffect(() => dismissIfSeen, []);
  const current = useToast((state) => state.current);
  const { color } = useTheme();
  const cramped = useCramped();
  const { top } = useSafeAreaInsets();
  if (!current) return null;
  const { message, action } = current;
  return (
    <View style={cramped ? [styles.overHeader, { top: top + SPACE.xs }] : styles.frame}>
      <View role="status" testID="toast" style={[styles.toast, { backgroundColor: color.toast }]}>
        <Txt variant="label" color={FIXED.white} numberOfLines={cramped ? 2 : 4} style={styles.message}>
          {message}
        </Txt>
        {action && (
          <Tap
            style={styles.button}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}>
            <Txt variant="heading" color={FIXED.link}>
              {action.label}
            </Txt>
          </Tap>
        )}
        <Tap aria-label="Dismiss" onPress={dismissToast} style={styles.button}>
          <Icon name="close" color={FIXED.white} />
        </Tap>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  frame: { width: '100%', maxWidth: SIZE.page, alignSelf: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  overHeader: { position: 'absolute', left: SPACE.vast, right: SPACE.sm, zIndex: 2 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: ROUND.control,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
