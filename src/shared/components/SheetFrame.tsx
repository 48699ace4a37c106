import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR, ROUND, SIZE, SPACE } from '../constants/theme';
import { IconButton } from './Button';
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

/** The white panel that sheets and dialogs share. */
export function SheetFrame({ title, onClose, list, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}>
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
          {footer ? <View style={[styles.inset, styles.footer]}>{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLOR.scrim },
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
  footer: { gap: SPACE.sm },
});
