import { MINUTE } from '@pipfold/domain/time';
import type { Stage } from '../stage';
import type { Cafe } from './openCafe';
import type { Patron } from './patrons';

const REGULARS = [
  { note: 'Flat white, extra hot. Brings her own cup.', reason: 'Brought a friend' },
  { note: 'Orders for the studio upstairs on Fridays.', reason: 'Sorry for the long wait' },
];

const SAVED_AUDIENCES = [
  { name: 'Students', filter: { tags: ['student'] } },
  { name: 'Neighbors we miss', filter: { tags: ['neighbor'], inactiveDays: 14 } },
];

/** The last few minutes: corrections at the till, notes, a scheduled pip and a draft. */
export async function playToday(stage: Stage, cafe: Cafe, patrons: Patron[]) {
  const { id: channelId, ownerId } = cafe.channel;
  const vips = patrons.filter(({ member }) => member.tags.includes('vip'));

  for (const [index, { note, reason }] of REGULARS.entries()) {
    const userId = vips[index]?.member.userId;
    if (!userId) break;
    const at = stage.now - (18 - 9 * index) * MINUTE;
    const member = { channelId, userId };
    const { entryId } = await stage.call(at, ownerId, 'addStamp', {
      ...member,
      stampCardId: cafe.lunchCard.id,
    });
    if (index === 0) await stage.call(at + MINUTE, ownerId, 'counter.undo', { channelId, entryId });
    await stage.call(at + 2 * MINUTE, ownerId, 'counter.adjustPoints', {
      ...member,
      direction: 'add',
      points: 20,
      reason,
    });
    await stage.call(at, ownerId, 'members.saveNote', { ...member, note });
  }

  for (const audience of SAVED_AUDIENCES) {
    await stage.call(stage.now, ownerId, 'audiences.save', { channelId, ...audience });
  }
  await cafe.publishPip(stage.now - 5 * MINUTE, {
    title: 'Latte art night',
    body: 'Our baristas pour, you judge. Doors open at seven, and the first round is ours.',
    scene: ['cup', 'cup', 'plant'],
    startDay: stage.day(4),
    endDay: stage.day(9),
  });
  await cafe.draftPip(stage.now, {
    title: 'A book swap by the window',
    body: 'Bring one, take one.',
    scene: ['plant', 'books', 'cup'],
  });
}
