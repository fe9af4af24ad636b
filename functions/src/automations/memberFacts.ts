import type { Automation, AutomationKind } from '@pipfold/domain/automations/model';
import type { MemberFacts } from '@pipfold/domain/automations/plan';
import { seatId } from '@pipfold/domain/ids';
import type { Member } from '@pipfold/domain/members/model';
import { chunk, compact } from 'es-toolkit';
import type { Work } from '../core/work';

// As many as one `in` filter takes.
const IDS_PER_QUERY = 30;

async function openCardsOf(work: Work, channelId: string, userIds: string[]) {
  const open = work.db.stampProgress
    .where('channelId', '==', channelId)
    .where('state', '==', 'collecting');
  const pages = await Promise.all(
    chunk(userIds, IDS_PER_QUERY).map((ids) => work.query(open.where('userId', 'in', ids))),
  );
  return pages.flat();
}

/** By user id, what `automations` need to know of those who are still members, and no more. */
export async function readMemberFacts(
  work: Work,
  channelId: string,
  userIds: string[],
  automations: Automation[],
): Promise<Map<string, Omit<MemberFacts, 'history'> & { member: Member }>> {
  if (automations.length === 0) return new Map();

  const { db } = work;
  const idsFor = (kind: AutomationKind) =>
    automations.some((automation) => automation.kind === kind) ? userIds : [];
  const [members, users, cards] = await Promise.all([
    work.getAll(userIds.map((id) => db.members.doc(seatId(channelId, id)))),
    work.getAll(idsFor('birthday').map((id) => db.users.doc(id))),
    openCardsOf(work, channelId, idsFor('oneStampToGo')),
  ]);

  return new Map(
    compact(members)
      .filter((member) => member.status === 'active')
      .map((member) => [
        member.userId,
        {
          member,
          birthMonth: users.find((user) => user?.id === member.userId)?.birthMonth ?? null,
          cards: cards.filter((card) => card.userId === member.userId),
        },
      ]),
  );
}
