import type { User } from '@pipfold/domain/account/model';
import { audienceKeysOf } from '@pipfold/domain/audiences/keys';
import type { Channel } from '@pipfold/domain/channels/model';
import { memberNumberId, seatId } from '@pipfold/domain/ids';
import { cardOf, type Member, type MembershipCore } from '@pipfold/domain/members/model';
import { searchKeysOf } from '@pipfold/domain/members/search';
import { refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import { pick } from 'es-toolkit';
import { randomInt } from 'node:crypto';
import { record } from '../activity/recorder';
import { markDue } from '../automations/markDue';
import { spend, type RateLimit } from '../core/rateLimit';
import { perCommit, type Work } from '../core/work';

const SHARED_FIELDS = ['tier', 'points', 'lastVisitAt', 'status'] as const;

// Keeps one person from flooding a channel's log and figures. Leaving is never limited.
const REJOINS: RateLimit = { name: 'rejoin', times: 20, per: DAY };

type MemberChanges = Partial<
  Pick<Member, (typeof SHARED_FIELDS)[number] | 'displayName' | 'tags' | 'note' | 'lapseAnswered'>
>;

/** The one writer of changes to a membership: it keeps the two halves in step. */
export function updateMember(work: Work, member: Member, changes: MemberChanges): Member {
  const changed = { ...member, ...changes };
  const all = {
    ...changes,
    ...(changes.displayName && { searchKeys: searchKeysOf(changed) }),
    ...((changes.status || changes.tier || changes.tags) && {
      audienceKeys: audienceKeysOf(changed),
    }),
    ...('lastVisitAt' in changes && {
      lastActiveAt: changes.lastVisitAt ?? member.joinedAt,
      lapseAnswered: false,
    }),
  };
  work.update(work.db.members.doc(member.id), all);

  const shared = pick(changes, SHARED_FIELDS);
  if (Object.keys(shared).length > 0) work.update(work.db.memberships.doc(member.id), shared);
  return { ...member, ...all };
}

const claimedIn = perCommit(() => new Set<string>());

// Random, because a counter would make a rush of joins queue. No leading zero for spreadsheets to drop.
async function claimMemberNumber(work: Work, channelId: string, userId: string): Promise<string> {
  const memberNo = String(randomInt(100_000, 1_000_000));
  const ref = work.db.memberNumbers.doc(memberNumberId(channelId, memberNo));
  const isTaken = (await work.get(ref)) || claimedIn(work).has(ref.id);
  if (isTaken) return claimMemberNumber(work, channelId, userId);

  claimedIn(work).add(ref.id);
  work.create(ref, { channelId, userId });
  return memberNo;
}

async function createMember(work: Work, channel: Channel, user: User) {
  const core: MembershipCore = {
    id: seatId(channel.id, user.id),
    channelId: channel.id,
    userId: user.id,
    memberNo: await claimMemberNumber(work, channel.id, user.id),
    tier: 'basic',
    points: 0,
    joinedAt: work.now,
    lastVisitAt: null,
    status: 'active',
  };
  const member: Member = {
    ...core,
    displayName: user.displayName,
    searchKeys: searchKeysOf({ displayName: user.displayName, memberNo: core.memberNo }),
    audienceKeys: audienceKeysOf({ ...core, tags: [] }),
    tags: [],
    note: '',
    lastActiveAt: work.now,
  };
  work.create(work.db.members.doc(core.id), member);
  work.create(work.db.memberships.doc(core.id), { ...core, channel: cardOf(channel) });
  return member;
}

/** Makes `user` an active member. Someone who left gets their number and points back. */
export async function enrol(work: Work, channel: Channel, user: User, cashierId?: string) {
  const existing = await work.get(work.db.members.doc(seatId(channel.id, user.id)));
  if (existing?.status === 'active') return existing;
  if (!user.displayName) refuse('nameRequired');
  if (existing) await spend(work, REJOINS, existing.id);

  record(work, channel, { userId: user.id, cashierId }, { kind: 'joined' });
  markDue(work, channel.id, user.id);
  return existing
    ? updateMember(work, existing, { status: 'active', displayName: user.displayName })
    : createMember(work, channel, user);
}
