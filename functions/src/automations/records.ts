import type { Instant } from '@pipfold/domain/time';

export interface AutomationDue {
  channelId: string;
  userId: string;
  dueAt: Instant | null;
}
