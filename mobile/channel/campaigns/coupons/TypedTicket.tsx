import { readOffer, type TypedWording } from '@pipfold/domain/coupons/wording';
import { useTranslation } from 'react-i18next';
import { CouponTicket } from '@/components/CouponTicket';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';

type Props = { typed: TypedWording; note?: string; currency?: string };

/** The ticket that customers would see, drawn from wording that may be half typed. */
export function TypedTicket({ typed, note, currency }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const offer = readOffer(typed, currency ?? channel.currency);
  const coupon = {
    title: typed.title.trim() || t('coupons.editor.untitled'),
    offer: typeof offer === 'string' ? null : offer,
  };

  return (
    <CouponTicket coupon={coupon} channel={channel} note={note}>
      {typed.terms.trim() ? (
        <Text variant="caption" tone="muted">
          {typed.terms.trim()}
        </Text>
      ) : null}
    </CouponTicket>
  );
}
