import { refuse } from '@pipfold/domain/refusals';
import { foldText } from '@pipfold/domain/text';
import { compact } from 'es-toolkit';
import { updateChannel } from '../channels/updateChannel';
import { countOf } from '../core/database';
import type { Handler } from '../core/handler';
import { eachPage, startJob, type Job, type JobStep } from '../core/jobs';
import { lockOwnChannel } from '../core/requireOwn';
import { transact } from '../core/transact';
import { deliver } from '../inbox/deliver';
import { noticeText } from '../locales/en';
import { deletionSteps } from './retention';

type Step = JobStep<{ channelId: string }>;

const emptyInboxes: Step = eachPage(
  ({ db }, { channelId }) => db.notifications.where('channelId', '==', channelId).select('kind'),
  (context, page) =>
    transact(context, (work) => {
      for (const item of page) if (item.get('kind') !== 'closed') work.delete(item.ref);
    }),
);

const dismissMembers: Step = eachPage(
  ({ db }, { channelId }) => db.members.where('channelId', '==', channelId),
  (context, page, { channelId }) =>
    transact(context, async (work) => {
      const channel = await work.get(work.db.channels.doc(channelId));
      const members = compact(await work.getAll(page.map(({ ref }) => ref)));
      for (const { id } of members) {
        work.delete(work.db.members.doc(id));
        work.delete(work.db.memberships.doc(id));
      }
      if (!channel) return;

      const notice = {
        key: `closed_${channelId}`,
        channel: { ...channel, logoUrl: null },
        ref: { kind: 'closed', id: channelId } as const,
        ...noticeText.closed(channel.name),
      };
      const active = members.filter(({ status }) => status === 'active');
      await deliver(
        work,
        active.map(({ userId }) => ({ ...notice, userId })),
      );
    }),
);

const deleteChannelDocument: Step = async ({ db }, { channelId }) => {
  await db.channels.doc(channelId).delete();
};

export const eraseChannelJob: Job<{ channelId: string }> = {
  kind: 'eraseChannel',
  secondPass: true,
  steps: [...deletionSteps('channel'), emptyInboxes, dismissMembers, deleteChannelDocument],
};

export const deleteChannel: Handler<'channels.delete'> = (call, { channelId, name }) =>
  transact(call, async (work) => {
    const channel = await lockOwnChannel(work, call);
    if (foldText(name) !== foldText(channel.name)) refuse('nameMismatch');

    const { staffRoles } = work.db;
    for (const { id } of await work.query(staffRoles.where('channelId', '==', channelId))) {
      work.delete(staffRoles.doc(id));
    }
    updateChannel(work, channel, { status: 'closing', offers: [] });
    startJob(work, eraseChannelJob, { channelId });
  });

export const countLosses: Handler<'channels.countLosses'> = async ({ db }, { channelId }) => {
  const here = ['channelId', '==', channelId] as const;
  const [members, coupons, stampCards, rewards] = await Promise.all([
    countOf(db.members.where(...here).where('status', '==', 'active')),
    // Sealed copies are left out: a changing count would give away who was sent one.
    countOf(
      db.couponInstances
        .where(...here)
        .where('state', '==', 'active')
        .where('sealed', '==', false),
    ),
    countOf(db.stampProgress.where(...here).where('state', '==', 'collecting')),
    countOf(db.stampProgress.where(...here).where('state', '==', 'complete')),
  ]);
  return { members, coupons, stampCards, rewards };
};
