import type { Instant } from '../time';
import type { AutomationForm } from './form';

export const AUTOMATION_KINDS = ['welcome', 'birthday', 'winBack', 'oneStampToGo'] as const;
export type AutomationKind = (typeof AUTOMATION_KINDS)[number];

export const isAutomationKind = (text: string): text is AutomationKind =>
  AUTOMATION_KINDS.some((kind) => kind === text);

/** Whether getting this pip says something about a person that the channel must not learn. */
export const isSealed = (kind: AutomationKind | null | undefined) => kind === 'birthday';

export const automationId = (channelId: string, kind: AutomationKind) => `${channelId}_${kind}`;

/** The hours, on the channel's clock, in which a pip that is set off by the date may go. */
export const DAYTIME = { from: '09:00', until: '20:00' } as const;

export const INACTIVE_DAYS = { min: 7, max: 365 } as const;
export const COUPON_LASTS_DAYS = { min: 1, max: 365 } as const;

/** An owner's settings for one automatic pip. It holds no count of who got it. */
export interface Automation {
  id: string;
  channelId: string;
  kind: AutomationKind;
  /** When it was switched on, or null while it is off. */
  enabledAt: Instant | null;
  form: AutomationForm;
  /** What an amount in the form was typed in. The channel's own can change. */
  currency: string;
  /** The pip and coupon that go out. New wording makes new ones, so what was sent stands. */
  pipId: string;
  couponId: string | null;
}
