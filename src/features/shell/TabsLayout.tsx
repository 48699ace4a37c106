import { Tabs } from 'expo-router/js-tabs';

import { useHomeCounts } from '@/features/home/hooks/useHomeCounts';
import { WhenOpen } from '@/providers/CalendarProvider';
import { FloatingTabs, type BarProps, type TabLook } from '@/shared/components/FloatingTabs';

const TABS: TabLook[] = [
  { route: 'index', label: 'Home', hue: 'indigo', icon: 'home-outline', activeIcon: 'home' },
  { route: 'items', label: 'Items', hue: 'sky', icon: 'archive-outline', activeIcon: 'archive' },
  { route: 'scan', label: 'Scan', hue: 'slate', icon: 'line-scan', activeIcon: 'barcode-scan' },
  { route: 'expiring', label: 'Expiring', hue: 'violet', icon: 'clock-alert-outline', activeIcon: 'clock-alert' },
  { route: 'settings', label: 'Settings', hue: 'blue', icon: 'cog-outline', activeIcon: 'cog' },
];

function TabBar(bar: BarProps) {
  const counts = useHomeCounts();
  const badges: Record<string, number> = counts ? { items: counts.lowItems, expiring: counts.expiredLots + counts.dueLots } : {};
  return <FloatingTabs {...bar} looks={TABS.map((tab) => ({ ...tab, badge: badges[tab.route] }))} />;
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (route.name === 'index' ? children : <WhenOpen>{children}</WhenOpen>)}
      tabBar={(bar) => <TabBar {...bar} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
