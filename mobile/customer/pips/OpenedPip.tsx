import { hasExpired, type Pip } from '@pipfold/domain/pips/model';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelLogo } from '@/components/ChannelLogo';
import { PipArticle } from '@/components/PipArticle';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { CollectableCoupon } from '@/customer/coupons/CollectableCoupon';
import { useMarkRead } from '@/customer/inbox/useMarkRead';
import { useSharePip } from '@/customer/links/useSharePip';
import { useOperation } from '@/lib/api/useOperation';
import { useNow } from '@/lib/data/useNow';
import { describeWindow } from './describeWindow';
import { useChannelOf } from './queries';

type Props = { pip: Pip };

/** A pip that has gone out, with its coupon and its shop. Opening it counts a view. */
export function OpenedPip({ pip }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { share, isPending } = useSharePip(pip);
  const { mutate: countView } = useOperation('pips.view', { refreshes: false });
  useEffect(() => countView({ pipId: pip.id }), [countView, pip.id]);
  useMarkRead(pip.id);

  return (
    <Screen
      title={t('pips.title')}
      actions={
        <IconButton icon={Share} label={t('common.share')} disabled={isPending} onPress={share} />
      }
    >
      {hasExpired(pip, now) && <Notice tone="neutral" message={t('pips.ended')} />}
      <QueryView query={useChannelOf(pip.channelId)} skeleton={<Skeleton className="h-72" />}>
        {(channel) => (
          <>
            <PipArticle pip={pip} channel={channel} dates={describeWindow(pip, channel.timeZone)} />
            {pip.couponId ? <CollectableCoupon couponId={pip.couponId} pipId={pip.id} /> : null}
            <RowGroup>
              <ListRow
                leading={<ChannelLogo channel={channel} />}
                title={channel.name}
                subtitle={channel.address || channel.area}
                onPress={() => router.push(`/channel/${channel.id}`)}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
