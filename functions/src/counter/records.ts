import type { Instant } from '@pipfold/domain/time';

/** A stamp that stands. It shares its id with its entry in the activity log. */
export interface StampEvent {
  id: string;
  progressId: string;
  channelId: string;
  userId: string;
  /** A `cashierId`. */
  staffId: string;
  createdAt: Instant;
}
