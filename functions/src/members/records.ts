/** Claims a member number for good. Its id is `memberNumberId(channel, number)`. */
export interface MemberNumber {
  channelId: string;
  /** Null once the member has deleted their account. */
  userId: string | null;
}
