/** One page of the recipients that were frozen at Publish. */
export interface RecipientPage {
  sendId: string;
  channelId: string;
  userIds: string[];
  /** A `heldBack` page is never sent. */
  state: 'waiting' | 'done' | 'heldBack';
}
