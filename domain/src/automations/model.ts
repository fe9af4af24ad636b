export const AUTOMATION_KINDS = ['welcome', 'birthday', 'winBack', 'oneStampToGo'] as const;
export type AutomationKind = (typeof AUTOMATION_KINDS)[number];

/** An owner's settings for one automatic pip. */
export interface Automation {
  id: string;
  channelId: string;
  kind: AutomationKind;
  enabled: boolean;
  title: string;
}
