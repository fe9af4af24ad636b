import { copyOf } from '@pipfold/domain/campaigns/copyOf';
import { CAMPAIGN_LIMITS, type Campaign } from '@pipfold/domain/campaigns/model';
import { refuse } from '@pipfold/domain/refusals';
import { tidyLine } from '@pipfold/domain/text';
import type { Instant } from '@pipfold/domain/time';
import type { ChannelCall, Handler } from '../core/handler';
import { requireOwn } from '../core/requireOwn';
import { requireRoom } from '../core/requireRoom';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { requireOwnImage } from '../media/requireOwnImage';

type Written = Pick<Campaign, 'id' | 'channelId' | 'kind' | 'draft'>;

export const asDraft = ({ id, channelId, kind, draft }: Written, now: Instant): Campaign => ({
  id,
  channelId,
  kind,
  draft,
  title: tidyLine(draft.title),
  status: 'draft',
  visibility: null,
  recipientCount: null,
  startsAt: null,
  endsAt: null,
  endedAt: null,
  changesAt: null,
  send: null,
  trial: null,
  updatedAt: now,
});

function requireDraft(call: ChannelCall, campaign: Campaign) {
  if (requireOwn(call, campaign).status !== 'draft') refuse('notDraft');
}

const draftsOf = ({ db, channel }: ChannelCall) =>
  db.campaigns.where('channelId', '==', channel.id).where('status', '==', 'draft');

export async function storeDraft(call: ChannelCall, work: Work, written: Written) {
  if ('imageUrl' in written.draft) requireOwnImage(call, written.draft.imageUrl);
  const ref = work.db.campaigns.doc(written.id);
  const stored = await work.get(ref);
  if (stored) requireDraft(call, stored);
  else await requireRoom(draftsOf(call), CAMPAIGN_LIMITS.drafts, 'tooManyDrafts');
  work.set(ref, { ...asDraft(written, work.now), send: stored?.send ?? null });
}

export const saveDraft: Handler<'campaigns.saveDraft'> = (call, { campaignId, ...written }) =>
  transact(call, (work) => storeDraft(call, work, { ...written, id: campaignId }));

export const deleteDraft: Handler<'campaigns.deleteDraft'> = (call, { campaignId }) =>
  transact(call, async (work) => {
    const ref = work.db.campaigns.doc(campaignId);
    const stored = await work.get(ref);
    if (!stored) return;
    requireDraft(call, stored);
    work.delete(ref);
  });

export const duplicate: Handler<'campaigns.duplicate'> = (call, { campaignId, copyId }) =>
  transact(call, async (work) => {
    const original = requireOwn(call, await work.get(work.db.campaigns.doc(campaignId)));
    if (await work.get(work.db.campaigns.doc(copyId))) return;
    const draft = copyOf(original, work.now, call.channel.timeZone);
    await storeDraft(call, work, { ...original, id: copyId, draft });
  });
