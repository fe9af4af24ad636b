import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { HeldTicket } from './HeldTicket';
import { usePastCoupons } from './queries';
import { TicketSkeleton } from './TicketSkeleton';
import { useHeldCoupons } from './useHeldCoupons';

const SHELVES = ['active', 'used', 'expired'] as const;
const EMPTY_ICONS = { active: Ticket, used: TicketCheck, expired: Hourglass };

/** Every coupon the user has collected: Active, Used and Expired. */
export function MyCouponsScreen() {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('active');
  const held = useHeldCoupons();
  const expired = usePastCoupons('expired');
  const justLapsed = held.lapsed.filter(({ id }) => !expired.data?.some((copy) => copy.id === id));
  const queries = {
    active: held,
    used: usePastCoupons('used'),
    expired: { ...expired, data: expired.data && [...justLapsed, ...expired.data] },
  };
  const explore = { label: t('coupons.mine.explore'), onPress: () => router.navigate('/explore') };

  return (
    <Screen root title={t('coupons.mine.title')} scroll={false}>
      <PagedList
        query={queries[shelf]}
        gap={12}
        keyOf={(copy) => copy.id}
        renderItem={(copy) => <HeldTicket copy={copy} />}
        skeleton={<TicketSkeleton count={3} />}
        header={
          <Segmented
            label={t('coupons.mine.shelves')}
            options={SHELVES.map((value) => ({ value, label: t(`coupons.mine.${value}.name`) }))}
            value={shelf}
            onChange={setShelf}
          />
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[shelf]}
            title={t(`coupons.mine.${shelf}.empty`)}
            message={t(`coupons.mine.${shelf}.hint`)}
            action={shelf === 'active' ? explore : undefined}
          />
        }
      />
    </Screen>
  );
}
