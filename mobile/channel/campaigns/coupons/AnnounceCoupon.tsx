import type { Campaign } from '@pipfold/domain/campaigns/model';
import { statusAt } from '@pipfold/domain/campaigns/status';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/lib/data/useNow';
import { editorHref } from '../hrefs';
import { kindIcons } from '../kindIcons';

type Props = { campaign: Campaign<'coupon'> };

/** Starts a pip that carries a live coupon to the coupon's own audience. */
export function AnnounceCoupon({ campaign }: Props) {
  const { t } = useTranslation();
  if (statusAt(campaign, useNow()) !== 'live') return null;

  const params = { coupon: campaign.id, audience: JSON.stringify(campaign.draft.audience) };
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={kindIcons.pip} />}
        tone="accent"
        title={t('coupons.announce.action')}
        subtitle={t('coupons.announce.hint')}
        onPress={() => router.push(editorHref('pip', params))}
      />
    </RowGroup>
  );
}
