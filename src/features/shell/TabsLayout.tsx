import { Tabs } from 'expo-router/js-tabs';

import { useHomeCounts } from '@/features/home/hooks/useHomeCounts';
import { FloatingTabs, type TabLook } from '@/shared/components/FloatingTabs';

export function TabsLayout() {
  const counts = useHomeCounts();
  const looks: TabLook[] = [
    { route: 'index', label: 'Home', hue: 'indigo', icon: 'home-outline', activeIcon: 'home' },
    { route: 'items', label: 'Items', hue: 'sky', icon: 'archive-outline', activeIcon: 'archive', badge: counts?.lowItems },
    { route: 'scan', label: 'Scan', hue: 'slate', icon: 'line-scan', activeIcon: 'barcode-scan' },
    {
      route: 'expiring',
      label: 'Expiring',
      hue: 'violet',
      icon: 'clock-alert-outline',
      activeIcon: 'clock-alert',
      badge: counts && counts.expiredLots + counts.dueLots,
    },
    { route: 'settings', label: 'Settings', hue: 'blue', icon: 'cog-outline', activeIcon: 'cog' },
  ];
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <FloatingTabs {...bar} looks={looks} />}>
      {looks.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
