import { Redirect, useNavigation, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useUnreadCount } from '@/customer/inbox/useUnreadCount';
import { RoutedScreen } from '@/lib/inView';
import { useSession } from '@/lib/session/useSession';
import { CUSTOMER_TABS, OFFICE_HOME } from './destinations';
import { controlsOf, TabBar, type TabControls } from './TabBar';

export function CustomerTabBar(controls: TabControls) {
  return <TabBar {...controls} tabs={CUSTOMER_TABS} unread={{ inbox: useUnreadCount() }} />;
}

/** The customer's four tabs. The app starts here, and moves on if it was left in a channel's mode. */
export function CustomerTabs() {
  const pathname = usePathname();
  const isFirstScreen = useNavigation().getState()?.routes.length === 1;
  const [reopensOffice] = useState(
    isFirstScreen && pathname === '/' && useSession.getState().channelId !== null,
  );

  if (reopensOffice) return <Redirect href={OFFICE_HOME} />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <RoutedScreen {...screen} />}
      tabBar={(bar) => <CustomerTabBar {...controlsOf(bar)} />}
    />
  );
}
