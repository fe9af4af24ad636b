import type { Channel } from '@pipfold/domain/channels/model';
import type { StampProgress } from '@pipfold/domain/stamps/model';
import type { Notice } from '../inbox/deliver';
import { noticeText } from '../locales/en';

export const rewardNoticeKey = (progressId: string) => `reward_${progressId}`;

export function rewardNotice(channel: Channel, progress: StampProgress): Notice {
  const { id, userId, title, reward, expiresAt } = progress;
  return {
    userId,
    key: rewardNoticeKey(id),
    channel,
    ref: { kind: 'stampReady', id: channel.id },
    ...noticeText.stampReady(title, reward, expiresAt, channel.timeZone),
  };
}
