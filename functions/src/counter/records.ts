import type { Instant } from '@pipfold/domain/time';

export interface StampEvent {
  id: string;
  progressId: string;
  channelId: string;
  userId: string;
  /** A `cashierId`. */
  staffId: string;
  createdAt: Instant;
}
