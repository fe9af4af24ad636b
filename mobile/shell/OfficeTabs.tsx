import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOffice } from '@/lib/session/useOffice';
import { OFFICE_TABS } from './destinations';
import { OfficeGate } from './OfficeGate';
import { controlsOf, TabBar } from './TabBar';

/** The owner's or the staff's tabs. In a wide window the sidebar stands in for the bar. */
export function OfficeTabs() {
  const { isOwner } = useOffice();
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <OfficeGate {...screen} />}
      tabBar={(bar) =>
        !isWide && (
          <TabBar {...controlsOf(bar)} tabs={isOwner ? OFFICE_TABS.owner : OFFICE_TABS.staff} />
        )
      }
    />
  );
}
