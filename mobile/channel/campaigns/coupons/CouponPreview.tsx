import { type CouponDraft } from '@pipfold/domain/coupons/draft';
import { day } from '@pipfold/domain/fields';
import { t } from 'i18next';
import { useDoc } from '@/lib/data/useDoc';
import { formatDay } from '@/lib/format/dates';
import { TypedTicket } from './TypedTicket';

type Props = { draft: CouponDraft; publishedId?: string };

/** A coupon's ticket. Once published it keeps its currency, whatever the channel's becomes. */
export function CouponPreview({ draft, publishedId }: Props) {
  const offer = useDoc('coupons', publishedId, { live: true }).data?.offer;
  const currency = offer?.kind === 'amount' ? offer.currency : undefined;
  const lastDay = day.safeParse(draft.endDay).data;
  const note = lastDay && t('coupons.ticket.until', { date: formatDay(lastDay) });
  return <TypedTicket typed={draft} currency={currency} note={note} />;
}
