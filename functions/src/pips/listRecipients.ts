import { heldId, seatId } from '@pipfold/domain/ids';
import type { ParsedInputOf } from '@pipfold/domain/operations';
import { compact, pick } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { readCampaign } from '../campaigns/readCampaign';
import { readAll, readEach } from '../core/database';
import type { ChannelCall, Handler } from '../core/handler';
import { listMembers } from '../members/listMembers';

const PAGE_SIZE = 50;

type Request = ParsedInputOf<'pips.recipients'>;

async function browse({ db }: ChannelCall, { channelId, campaignId, after }: Request) {
  const delivered = db.notifications
    .where('kind', '==', 'pip')
    .where('refId', '==', campaignId)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const items = await readAll(after ? delivered.startAfter(after.id) : delivered);
  const members = await readEach(
    items.map(({ userId }) => db.members.doc(seatId(channelId, userId))),
  );
  const last = items[PAGE_SIZE - 1];
  return { members: compact(members), next: last ? { values: [], id: last.id } : null };
}

async function lookUp(call: ChannelCall, { campaignId, ...request }: Request) {
  const { members, next } = await listMembers(call, { ...request, audience: 'all' });
  const items = await readEach(
    members.map(({ userId }) => call.db.notifications.doc(heldId(userId, campaignId))),
  );
  return { members: members.filter((_, index) => items[index]), next };
}

/**
 * Who has the pip in their Inbox. Why one of them got no push is their own business, and an
 * automatic pip, which has no campaign, is refused.
 */
export const listRecipients: Handler<'pips.recipients'> = async (call, request) => {
  await readCampaign(call, request.campaignId);
  const { members, next } = await (request.search ? lookUp : browse)(call, request);
  return {
    recipients: members.map((member) =>
      pick(member, ['userId', 'displayName', 'memberNo', 'status']),
    ),
    next,
  };
};
