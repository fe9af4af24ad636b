import type { AutomationForm } from '@pipfold/domain/automations/form';
import { useFormContext, useWatch } from 'react-hook-form';
import { InboxRow } from '@/components/InboxRow';
import { Panel } from '@/components/ui/Panel';
import { useIsWide } from '@/components/ui/useIsWide';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { GiftTicket } from './GiftTicket';

/** An automatic pip as it would arrive. On a phone its coupon shows further down, by its fields. */
export function AutomationPreview() {
  const { channel } = useOffice();
  const isWide = useIsWide();
  const sentAt = useNow();
  const { control } = useFormContext<AutomationForm>();
  const [title, body] = useWatch({ control, name: ['title', 'body'] });

  return (
    <>
      <Panel padded={false}>
        <InboxRow item={{ channel, kind: 'pip', title, body, sentAt, readAt: null }} />
      </Panel>
      {isWide && <GiftTicket />}
    </>
  );
}
