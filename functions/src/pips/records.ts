/** Marks that one person's view of one pip has been counted. */
export interface PipView {
  userId: string;
  channelId: string;
}
