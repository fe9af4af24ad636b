import { Redirect, useNavigation, usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useUnreadCount } from '@/customer/inbox/useUnreadCount';
import { useSession } from '@/lib/session/useSession';
import { CUSTOMER_TABS, OFFICE_HOME } from './destinations';
import { TabBar } from './TabBar';

function CustomerTabBar(bar: BottomTabBarProps) {
  return <TabBar {...bar} tabs={CUSTOMER_TABS} unread={{ inbox: useUnreadCount() }} />;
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
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <CustomerTabBar {...bar} />} />
  );
}
