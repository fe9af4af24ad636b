/** One page of the recipients that were frozen at Publish. */
export interface RecipientPage {
  campaignId: string;
  channelId: string;
  userIds: string[];
}
