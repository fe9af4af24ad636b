import type { Outcome } from '@pipfold/domain/campaigns/reach';
import type { Channel } from '@pipfold/domain/channels/model';
import { seatId } from '@pipfold/domain/ids';
import { countedAs, excerptOf, type Pip } from '@pipfold/domain/pips/model';
import { recordForPip } from '../activity/recorder';
import type { Work } from '../core/work';
import { deliver, type Notice } from '../inbox/deliver';

interface Options {
  /** Changes the notice for the user at `index`. */
  personalise?(index: number): Partial<Pick<Notice, 'key' | 'body'>>;
  onPushesRefused?(refused: Notice[]): Promise<unknown>;
}

/** Reads one field and takes no locks, so that a till never waits for a send. */
async function areMembers({ db, firestore }: Work, channelId: string, userIds: string[]) {
  if (userIds.length === 0) return [];
  const refs = userIds.map((userId) => db.memberships.doc(seatId(channelId, userId)));
  const memberships = await firestore.getAll(...refs, { fieldMask: ['status'] });
  return memberships.map((membership) => membership.data()?.status === 'active');
}

/**
 * Delivers `pip` to those of `userIds` who are still members, counts them as reached, and says what
 * became of each. To prevent a repeat, the caller must mark them as done in the same commit.
 */
export async function deliverPip(
  work: Work,
  channel: Channel,
  pip: Pick<Pip, 'id' | 'title' | 'body' | 'automation'>,
  userIds: string[],
  { personalise, onPushesRefused }: Options = {},
): Promise<Outcome[]> {
  const { id, title } = pip;
  const ref = { kind: 'pip', id } as const;
  const shared = { key: id, channel, ref, title, body: excerptOf(pip.body) };
  const notices = userIds.map((userId, index) => ({ ...shared, userId, ...personalise?.(index) }));

  // The users are read now, beside the memberships, so that `deliver` need not wait for them.
  const [isMember] = await Promise.all([
    areMembers(work, channel.id, userIds),
    work.getAll(userIds.map((userId) => work.db.users.doc(userId))),
  ]);
  const forMembers = notices.filter((_, index) => isMember[index]);
  const delivered = await deliver(work, forMembers, onPushesRefused);

  const count = delivered.filter((outcome) => outcome !== 'skipped').length;
  if (count > 0) recordForPip(work, channel, { kind: 'reached', count, ...countedAs(pip) });

  const outcomes = new Map(forMembers.map((notice, index) => [notice, delivered[index]]));
  return notices.map((notice) => {
    const outcome = outcomes.get(notice) ?? 'skipped';
    return outcome === 'skipped' ? 'left' : outcome;
  });
}
