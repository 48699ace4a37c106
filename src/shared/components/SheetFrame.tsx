import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED, ROUND, SIZE, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { useArrived } from '../hooks/useArrived';
import { MaxTextScale } from '../hooks/useTextSize';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { KeyboardRoom } from './KeyboardRoom';
import { Line } from './layout';
import { Txt } from './Txt';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** The children scroll by themselves, as a `PagedList` does, and the sheet takes its full height. */
  list?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Puts its children over the whole app. */
export function SheetWindow({ title, onClose, children }: SheetProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      {/* A sheet may be opened from a footer, whose limit is not its own. */}
      <MaxTextScale value={Infinity}>{children}</MaxTextScale>
    </Modal>
  );
}

/**
 * On a phone, a tap on a button leaves the focus in the field that had it, and a sheet does not take it either. This is a
 * child, and the first, because effects run in that order: it is done before any field of the sheet takes the focus.
 */
function LeaveFieldBehind() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The panel that sheets and dialogs share. */
export function SheetFrame({ title, onClose, list, footer, children }: SheetProps) {
  const { color } = useTheme();
  const arrived = useArrived();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardRoom style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
      <LeaveFieldBehind />
      {/* A browser gives the focus to the first thing that takes it. Were that Close, a hand scanner's next Enter would press it. */}
      <View
        tabIndex={-1}
        style={[styles.sheet, list && styles.fill, { backgroundColor: color.surface, paddingBottom: insets.bottom + SPACE.lg }]}>
        <Line style={styles.inset}>
          <Txt variant="figure" role="heading" aria-level={2} style={styles.fill} maxFontSizeMultiplier={1.5}>
            {title}
          </Txt>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Line>
        {list ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.inset}>
            {children}
          </ScrollView>
        )}
        {footer ? <Footer style={styles.inset}>{footer}</Footer> : null}
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={arrived ? onClose : undefined} style={styles.outside} />
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: FIXED.scrim },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
  sheet: {
    flexShrink: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: ROUND.panel,
    borderTopRightRadius: ROUND.panel,
  },
  fill: { flex: 1 },
  inset: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
