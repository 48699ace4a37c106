import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR, ROUND, SIZE, SPACE } from '../constants/theme';
import { useArrived } from '../hooks/useArrived';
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
      {children}
    </Modal>
  );
}

/** The white panel that sheets and dialogs share. */
export function SheetFrame({ title, onClose, list, footer, children }: SheetProps) {
  const arrived = useArrived();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardRoom style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
      <View style={[styles.sheet, list && styles.fill, { paddingBottom: insets.bottom + SPACE.lg }]}>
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
  scrim: { justifyContent: 'flex-end', backgroundColor: COLOR.scrim },
  outside: { position: 'absolute', inset: 0, zIndex: -1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.page,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: ROUND.panel,
    borderTopRightRadius: ROUND.panel,
    backgroundColor: COLOR.white,
  },
  fill: { flex: 1 },
  inset: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
