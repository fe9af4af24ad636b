import { router, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { OpenCoupon } from './OpenCoupon';
import { useOwnCopy } from './queries';

/** One held coupon, ready to be scanned. */
export function RedeemScreen() {
  const { t } = useTranslation();
  const { instanceId } = useLocalSearchParams<{ instanceId: string }>();

  return (
    <Screen title={t('coupons.redeem.title')}>
      <QueryView
        query={useOwnCopy(instanceId)}
        skeleton={<Skeleton className="h-[560px] w-full max-w-[420px] self-center" />}
        empty={
          <EmptyState
            icon={TicketX}
            title={t('coupons.redeem.missing')}
            message={t('coupons.redeem.missingHint')}
            action={{ label: t('coupons.mine.title'), onPress: () => router.dismissTo('/coupons') }}
          />
        }
      >
        {(held) => <OpenCoupon {...held} />}
      </QueryView>
    </Screen>
  );
}
