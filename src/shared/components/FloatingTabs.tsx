import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND, SHADOW, SIZE, SPACE, type HueName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface TabLook {
  route: string;
  label: string;
  hue: HueName;
  icon: IconName;
  activeIcon: IconName;
  /** How many things in the tab need attention. */
  badge?: number;
}

export type BarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

/** The bar looks afloat but takes its own room, so it can cover nothing. */
export function FloatingTabs({ state, navigation, insets, looks }: BarProps & { looks: readonly TabLook[] }) {
  const { color, hues, tones } = useTheme();
  const activeRoute = state.routes[state.index]?.name;
  const page = hues[looks.find((look) => look.route === activeRoute)?.hue ?? 'indigo'].page;
  return (
    <View style={[styles.frame, { backgroundColor: page, paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      <View role="tablist" style={[styles.bar, { borderColor: color.hairline, backgroundColor: color.surface }]}>
        {looks.map(({ route, label, hue, icon, activeIcon, badge }) => {
          const active = route === activeRoute;
          const ink = active ? hues[hue].ink : color.secondary;
          return (
            <Tap
              key={route}
              role="tab"
              aria-selected={active}
              aria-label={badge ? `${label}, ${badge} need attention` : label}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, active && { backgroundColor: hues[hue].soft }]}>
              <Icon name={active ? activeIcon : icon} color={ink} size={22} />
              <Txt variant="small" color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
                {label}
              </Txt>
              {badge ? (
                <View style={[styles.badge, { backgroundColor: tones.warning.ink }]}>
                  <Txt variant="small" color={color.surface} maxFontSizeMultiplier={1}>
                    {badge > 99 ? '99+' : badge}
                  </Txt>
                </View>
              ) : null}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZE.page - 2 * SPACE.lg,
    alignSelf: 'center',
    padding: SPACE.xs,
    borderRadius: ROUND.panel,
    borderWidth: 1,
    boxShadow: SHADOW.raised,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    borderRadius: ROUND.panel - SPACE.xs,
  },
  badge: {
    position: 'absolute',
    top: 0,
    left: '54%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: ROUND.full,
  },
});
