import type { Campaign } from '@pipfold/domain/campaigns/model';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { describeAudience } from '@/channel/audiences/describeAudience';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView, type QueryLike } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { CampaignIcon } from '../CampaignIcon';
import { kindIcons } from '../kindIcons';
import { StatusBadge } from '../StatusBadge';

type Props = {
  open: boolean;
  onClose: () => void;
  coupons: QueryLike<Campaign[]>;
  onChoose: (couponId: string) => void;
  onCreate: () => void;
};

/** The coupons that a pip can carry. */
export function CouponSheet({ open, onClose, coupons, onChoose, onCreate }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('pips.coupon.attach')}
      footer={
        <Button
          label={t('pips.coupon.create')}
          icon={Plus}
          variant="tinted"
          className="flex-1"
          onPress={onCreate}
        />
      }
    >
      <QueryView
        query={coupons}
        empty={<EmptyState icon={kindIcons.coupon} title={t('pips.coupon.none')} compact />}
      >
        {(all) => (
          <RowGroup>
            {all.map((coupon) => (
              <ListRow
                key={coupon.id}
                leading={<CampaignIcon campaign={coupon} />}
                title={coupon.title}
                subtitle={
                  coupon.visibility === 'public'
                    ? t('campaigns.facts.visibility.public')
                    : describeAudience(coupon.draft.audience)
                }
                trailing={<StatusBadge campaign={coupon} />}
                onPress={() => onChoose(coupon.id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
