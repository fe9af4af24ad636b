import type { Channel } from '@pipfold/domain/channels/model';
import type { StampProgress } from '@pipfold/domain/stamps/model';
import type { Instant } from '@pipfold/domain/time';
import type { Notice } from '../inbox/deliver';

export const rewardNoticeKey = (progressId: string) => `reward_${progressId}`;

const deadline = (expiresAt: Instant, timeZone: string) =>
  new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeStyle: 'short', timeZone }).format(
    expiresAt,
  );

export function rewardNotice(channel: Channel, progress: StampProgress): Notice {
  const { id, userId, title, reward, expiresAt } = progress;
  const by = expiresAt === null ? '' : ` by ${deadline(expiresAt, channel.timeZone)}`;
  return {
    userId,
    key: rewardNoticeKey(id),
    channel,
    ref: { kind: 'stampReady', id: channel.id },
    title: `Reward ready: ${reward}`,
    body: `Your “${title}” card is full. Show your code at the till${by}.`,
  };
}
