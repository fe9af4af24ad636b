import type { PublishedCampaign } from '@pipfold/domain/campaigns/model';
import { inboxCountOf } from '@pipfold/domain/campaigns/reach';
import { MeasuredEffect } from './MeasuredEffect';
import { ReachSection } from './ReachSection';

type Props = { campaign: PublishedCampaign<'pip'> };

/** What became of a pip that has gone out. */
export function PipDelivery({ campaign: { id, send, recipientCount } }: Props) {
  if (!send?.startedAt || recipientCount === 0) return null;
  const { reach, state, startedAt } = send;
  const isMeasured = state === 'done' && Boolean(reach.heldBack) && inboxCountOf(reach) > 0;
  return (
    <>
      <ReachSection campaignId={id} send={send} targeted={recipientCount} />
      {isMeasured && <MeasuredEffect campaignId={id} sentAt={startedAt} />}
    </>
  );
}
