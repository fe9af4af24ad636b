import {
  lapseIsAnswered,
  NOTHING_SENT,
  planFor,
  type ChannelTime,
  type SendHistory,
} from '@pipfold/domain/automations/plan';
import type { Channel } from '@pipfold/domain/channels/model';
import type { Member } from '@pipfold/domain/members/model';
import { DAY, dayOf, type Instant } from '@pipfold/domain/time';
import { groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { activeMembers } from '../audiences/query';
import type { Context } from '../core/context';
import { eachPage, type Job } from '../core/jobs';
import { eachDuePage, type Sweep } from '../core/sweep';
import { transactWithoutLocks } from '../core/transact';
import type { Work } from '../core/work';
import { instantAt } from '../core/zones';
import { updateMember } from '../members/membership';
import { dueRef } from './markDue';
import { readMemberFacts } from './memberFacts';
import type { AutomationDue } from './records';
import { sendAutomatic, type AddressedSend } from './sendAutomatic';

const CHANNELS_AT_ONCE = 8;

const timeAt = ({ timeZone }: Channel, now: Instant): ChannelTime => ({
  now,
  today: dayOf(now, timeZone),
  instantAt: (day, time) => instantAt(day, time, timeZone),
});

function noteLapse(work: Work, member: Member, history: SendHistory) {
  const lapseAnswered = lapseIsAnswered(history, member.lastActiveAt);
  if (lapseAnswered !== Boolean(member.lapseAnswered))
    updateMember(work, member, { lapseAnswered });
}

async function sendWhatIsDue(work: Work, channel: Channel, entries: AutomationDue[]) {
  const saved = await work.query(work.db.automations.where('channelId', '==', channel.id));
  const automations = saved.filter(({ enabledAt }) => enabledAt !== null);
  const userIds = entries.map((entry) => entry.userId);
  const factsOf = await readMemberFacts(work, channel.id, userIds, automations);
  const time = timeAt(channel, work.now);

  const addressed = entries.flatMap((entry): AddressedSend[] => {
    const { userId } = entry;
    const facts = factsOf.get(userId);
    const ref = dueRef(work, channel.id, userId);
    if (!facts) {
      // With no date to clear, the entry may be a deleted account's, which a write would bring back.
      if (entry.dueAt !== null) work.set(ref, { history: NOTHING_SENT, ...entry, dueAt: null });
      return [];
    }

    const { sends, ...next } = planFor({ ...facts, history: entry.history }, automations, time);
    work.set(ref, { ...entry, ...next });
    noteLapse(work, facts.member, next.history);
    return sends.map((send) => ({ ...send, userId }));
  });

  for (const automation of automations) {
    const sends = addressed.filter((send) => send.kind === automation.kind);
    if (sends.length > 0) await sendAutomatic(work, channel, automation, sends);
  }
}

/**
 * Sends these members what is due and gives each their next date. The commit replaces the entries
 * that it read, so of two overlapping runs only one sends, and no till waits on a lock.
 */
const attendTo = (context: Context, channelId: string, members: { userId: string }[]) =>
  transactWithoutLocks(context, async (work) => {
    const refs = members.map(({ userId }) => dueRef(work, channelId, userId));
    const [channel, stored] = await Promise.all([
      work.get(work.db.channels.doc(channelId)),
      work.getAll(refs),
    ]);
    const entries = members.map(
      ({ userId }, index) => stored[index] ?? { channelId, userId, dueAt: null },
    );

    if (channel?.status === 'active') return sendWhatIsDue(work, channel, entries);
    for (const entry of entries) {
      const ref = dueRef(work, channelId, entry.userId);
      if (channel?.status === 'suspended') work.set(ref, { ...entry, dueAt: work.now + DAY });
      else work.delete(ref);
    }
  });

export const sendDuePips: Sweep = (context) =>
  eachDuePage(context.db.automationDues.where('dueAt', '<=', context.now), (page) => {
    const entries = page.map((entry) => entry.data());
    return pMap(
      Object.entries(groupBy(entries, (entry) => entry.channelId)),
      ([channelId, due]) => attendTo(context, channelId, due),
      { concurrency: CHANNELS_AT_ONCE, stopOnError: false },
    );
  });

/** Gives every member a date when a pip is switched on. It is the only walk over them all. */
export const fillDueListJob: Job<{ channelId: string }> = {
  kind: 'fillDueList',
  steps: [
    eachPage(
      (context, { channelId }) => activeMembers(context, channelId),
      (context, page, { channelId }) =>
        attendTo(
          context,
          channelId,
          page.map((member) => member.data()),
        ),
    ),
  ],
};
