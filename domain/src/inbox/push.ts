import type { User } from '../account/model';
import { wallClock, type Instant } from '../time';
import type { InboxRef } from './model';

/** Where a push vendor plugs in. The phone implements `register`, the server `send`. */
export interface PushService {
  /** This device's token, or null where it cannot or may not receive pushes. Never prompts. */
  register(): Promise<string | null>;
  send(
    userId: string,
    title: string,
    body: string,
    ref: InboxRef,
    delivery: { token: string; silent: boolean },
  ): Promise<void>;
}

export const PUSHES_PER_DAY = 3;

const QUIET_HOURS = { from: 22, until: 8 };

/** Why an item reached the Inbox without a push. */
export type NoPushReason = 'switchedOff' | 'muted' | 'unavailable' | 'noDevice' | 'capped';

type PushDecision =
  | { outcome: NoPushReason }
  | { outcome: 'pushed'; token: string; silent: boolean; pushes: User['pushes'] };

/** Whether one more push may go to `user` now, and if so their new count for the day. */
export function decidePush(
  user: User,
  { channelId, now, available }: { channelId: string; now: Instant; available: boolean },
): PushDecision {
  if (!available) return { outcome: 'unavailable' };
  if (!user.notifyEnabled) return { outcome: 'switchedOff' };
  if (user.mutedChannelIds.includes(channelId)) return { outcome: 'muted' };
  if (!user.pushToken) return { outcome: 'noDevice' };

  const { day, hour } = wallClock(now, user.timeZone);
  // A send that began before midnight can commit after one from the new day, and must not reset it.
  const sent = user.pushes && user.pushes.day >= day ? user.pushes : { day, count: 0 };
  if (sent.count >= PUSHES_PER_DAY) return { outcome: 'capped' };

  return {
    outcome: 'pushed',
    token: user.pushToken,
    silent: hour >= QUIET_HOURS.from || hour < QUIET_HOURS.until,
    pushes: { ...sent, count: sent.count + 1 },
  };
}
