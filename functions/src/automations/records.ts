import type { SendHistory } from '@pipfold/domain/automations/plan';
import type { Instant } from '@pipfold/domain/time';

/** One member's place in the due list. Its date can give a birth month away, so it is server-only. */
export interface AutomationDue {
  channelId: string;
  userId: string;
  /** The earliest that an automatic pip could be due, or null if only an event can bring one. */
  dueAt: Instant | null;
  /** Missing until a sweep has first seen the member. */
  history?: SendHistory;
}
