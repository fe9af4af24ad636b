import { router, Stack, useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SheetHost } from '@/components/ui/SheetHost';
import { useIsWide } from '@/components/ui/useIsWide';
import { OfficeContext, useOfficeAccess } from '@/lib/session/useOffice';
import { setMode } from '@/lib/session/useSession';
import { BareScreen } from './BareScreen';
import { OfficeGate } from './OfficeGate';
import { Sidebar } from './Sidebar';

function leaveOffice() {
  setMode(null);
  router.dismissTo('/');
}

function LeaveOffice() {
  useFocusEffect(leaveOffice);
  return null;
}

/** The channel side: only for its team, and in a wide window with a sidebar beside every screen. */
export function OfficeLayout() {
  const { t } = useTranslation();
  const access = useOfficeAccess();
  const isWide = useIsWide();
  const office = access.data;

  if (office === null) return <LeaveOffice />;
  if (office === undefined) {
    return (
      <BareScreen>
        <QueryView query={access} />
        <Button label={t('common.nav.toWallet')} variant="ghost" onPress={leaveOffice} />
      </BareScreen>
    );
  }

  return (
    <OfficeContext key={office.channel.id} value={office}>
      <SheetHost>
        <View className="flex-1 flex-row">
          {isWide && <Sidebar />}
          <View className="flex-1">
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={(screen) => <OfficeGate {...screen} />}
            >
              <Stack.Screen name="(tabs)" />
            </Stack>
          </View>
        </View>
      </SheetHost>
    </OfficeContext>
  );
}
