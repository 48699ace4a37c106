import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED, ROUND, SIZE, SPACE } from '../constants/theme';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { useCramped } from './KeyboardRoom';
import { Column, Line } from './layout';
import { Txt } from './Txt';

export interface BannerProps {
  /** The product or party that the screen is about, or else its task. */
  title: string;
  /** The task, under a product or party. */
  subtitle?: string;
  icon: IconName;
  onBack?(): void;
  /** One `IconButton` with `onHeader`. */
  action?: ReactNode;
}

/** A longer name is set smaller, so that it stays whole and the header stays low. */
const titleVariant = ({ length }: string) => (length <= 18 ? 'title' : length <= 44 ? 'figure' : 'heading');

/** A screen's header. It never scrolls away, so its text grows less than the body's. */
export function Banner({ title, subtitle, icon, onBack, action }: BannerProps) {
  const insets = useSafeAreaInsets();
  const cramped = useCramped();
  const padding = cramped ? SPACE.xs : SPACE.md;
  return (
    <Gradient style={[styles.banner, { paddingTop: insets.top + padding, paddingBottom: padding }]}>
      {onBack ? (
        <IconButton icon="arrow-left" label="Back" onPress={onBack} onHeader />
      ) : (
        <View style={styles.tile}>
          <Icon name={icon} color={FIXED.white} size={24} />
        </View>
      )}
      <Column gap="xxs" grow>
        <Txt
          variant={cramped ? 'heading' : titleVariant(title)}
          numberOfLines={cramped ? 1 : 3}
          role="heading"
          aria-level={1}
          color={FIXED.white}
          maxFontSizeMultiplier={1.2}>
          {title}
        </Txt>
        {subtitle ? (
          <Line gap="xs">
            {onBack && !cramped && subtitle.trim() !== '' && <Icon name={icon} color={FIXED.white} size={16} />}
            <Txt variant="meta" color={FIXED.white} numberOfLines={cramped ? 1 : 2} maxFontSizeMultiplier={cramped ? 1 : 1.3}>
              {subtitle}
            </Txt>
          </Line>
        ) : null}
      </Column>
      {action}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderBottomLeftRadius: ROUND.panel,
    borderBottomRightRadius: ROUND.panel,
    zIndex: 1,
  },
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: ROUND.control,
    backgroundColor: FIXED.glass,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
