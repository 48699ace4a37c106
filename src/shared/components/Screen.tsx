import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE, TEXT_SCALE, type HueName } from '../constants/theme';
import { HueContext, useHue } from '../hooks/useHue';
import { MaxTextScale } from '../hooks/useTextSize';
import { useTheme } from '../hooks/useTheme';
import { goBack } from '../utils/navigation';
import { Banner, type BannerProps } from './Banner';
import { Callout } from './Callout';
import { DoubleTapCover } from './DoubleTapCover';
import { useDialogHue } from './dialog';
import { Footer } from './Footer';
import { KeyboardRoom } from './KeyboardRoom';
import { ToastSlot } from './toast';

export interface ScreenProps extends BannerProps {
  hue: HueName;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  /** The children scroll by themselves, as a `PagedList` does. */
  list?: boolean;
  /** Stays under the header while the rest scrolls: a search field, mostly. */
  toolbar?: ReactNode;
  /** The main buttons: in thumb reach, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Why the main action failed, shown beside its button. */
  error?: string | null;
  children?: ReactNode;
}

export function Screen({ hue, tab, list, toolbar, footer, error, children, onBack = goBack, ...banner }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { page } = useHue(hue);
  const { color } = useTheme();
  const focused = useIsFocused();
  useDialogHue(hue, focused);
  return (
    <HueContext value={hue}>
      <View style={[styles.fill, { backgroundColor: page, paddingBottom: tab ? 0 : insets.bottom }, !focused && styles.inert]}>
        <KeyboardRoom>
          <Banner {...banner} onBack={tab ? undefined : onBack} />
          {toolbar ? (
            <View style={[pageStyles.content, styles.toolbar]}>
              <MaxTextScale value={TEXT_SCALE.pinned}>{toolbar}</MaxTextScale>
            </View>
          ) : null}
          {list ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              contentContainerStyle={[pageStyles.content, styles.spaced]}>
              {children}
            </ScrollView>
          )}
          <MaxTextScale value={TEXT_SCALE.pinned}>{focused && <ToastSlot />}</MaxTextScale>
          {footer || error ? (
            <Footer inView={focused} style={[pageStyles.content, styles.footer, { borderColor: color.hairline }]}>
              {error ? <Callout tone="danger" message={error} /> : null}
              {footer}
            </Footer>
          ) : null}
          {!tab && <DoubleTapCover />}
        </KeyboardRoom>
      </View>
    </HueContext>
  );
}

export const pageStyles = StyleSheet.create({
  content: { padding: SPACE.lg, width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A second tap on Save must not land on a screen that is already on its way out.
  inert: { pointerEvents: 'none' },
  spaced: { gap: SPACE.md },
  toolbar: { paddingBottom: SPACE.xs, gap: SPACE.sm },
  footer: { paddingVertical: SPACE.sm, borderTopWidth: 1 },
});
