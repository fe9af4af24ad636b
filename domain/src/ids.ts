/*
 * Derived document ids: repeating a write lands on the same document.
 * firestore.rules builds `seat` and `held` ids the same way.
 */

/** A person's place at a channel: their role, or either half of their membership. */
export const seatId = (channelId: string, userId: string) => `${channelId}_${userId}`;

/** Something a person holds. The user comes first so that a send spreads over the key range. */
export const heldId = (userId: string, subject: string) => `${userId}_${subject}`;

export const memberNumberId = (channelId: string, memberNo: string) => `${channelId}_${memberNo}`;
