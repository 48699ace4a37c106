import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR, ROUND, SHADOW, SIZE, SPACE } from '../constants/theme';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { useCramped } from './KeyboardRoom';
import { Column, Line } from './layout';
import { Txt } from './Txt';

export interface BannerProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  onBack?(): void;
  /** One `IconButton` with `onHeader`. */
  action?: ReactNode;
}

/** A screen's header. It never scrolls away, so its text grows less than the body's. */
export function Banner({ title, subtitle, icon, onBack, action }: BannerProps) {
  const insets = useSafeAreaInsets();
  // With little room, one line says what the screen is about.
  const brief = useCramped() && Boolean(subtitle?.trim());
  return (
    <Gradient style={[styles.banner, { paddingTop: insets.top + (brief ? SPACE.xs : SPACE.md) }, brief && styles.brief]}>
      <View style={styles.side}>{onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} onHeader />}</View>
      <Column gap="xxs" grow>
        <Line gap="sm" style={styles.titleLine}>
          <View style={styles.disc}>
            <Icon name={icon} color={COLOR.white} size={18} />
          </View>
          <Txt
            variant={brief ? 'heading' : 'title'}
            numberOfLines={brief ? 2 : undefined}
            role="heading"
            aria-level={1}
            color={COLOR.white}
            maxFontSizeMultiplier={1.2}>
            {brief ? subtitle : title}
          </Txt>
        </Line>
        {subtitle && !brief ? (
          <Txt variant="meta" color={COLOR.white} centered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Txt>
        ) : null}
      </Column>
      <View style={styles.side}>{action}</View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: ROUND.panel,
    borderBottomRightRadius: ROUND.panel,
    boxShadow: SHADOW.raised,
    zIndex: 1,
  },
  brief: { paddingBottom: SPACE.xs },
  side: { width: SIZE.target },
  titleLine: { justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    borderRadius: ROUND.full,
    backgroundColor: COLOR.glass,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
