import type { AutomationForm } from '@pipfold/domain/automations/form';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '@/components/InboxRow';
import { Panel } from '@/components/ui/Panel';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { TypedTicket } from '../coupons/TypedTicket';

/** An automatic pip as it would arrive, with its coupon. */
export function AutomationPreview() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const sentAt = useNow();
  const { control } = useFormContext<AutomationForm>();
  const [title, body, coupon] = useWatch({ control, name: ['title', 'body', 'coupon'] });

  return (
    <>
      <Panel padded={false}>
        <InboxRow item={{ channel, kind: 'pip', title, body, sentAt, readAt: null }} />
      </Panel>
      {coupon && (
        <TypedTicket typed={coupon} note={t('coupons.ticket.lasts', { count: coupon.lastsDays })} />
      )}
    </>
  );
}
