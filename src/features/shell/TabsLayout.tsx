import { Tabs } from 'expo-router/js-tabs';

import { FloatingTabs, type TabLook } from '@/shared/components/FloatingTabs';

export function TabsLayout() {
  const looks: TabLook[] = [{ route: 'index', label: 'Home', hue: 'indigo', icon: 'home-outline', activeIcon: 'home' }];
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <FloatingTabs {...bar} looks={looks} />} />;
}
