import { z } from 'zod';
import { audienceSchema } from '../audiences/schema';
import { atChannel } from '../fields';

const TITLE_LENGTH = 80;

// Any year, because a browser's date input passes through year 2 on the way to 2027.
const dayOrNone = z.iso.date().or(z.literal(''));

/** Names a campaign. The app makes the id, so a save that is sent twice makes one draft. */
export const campaignKey = atChannel.extend({ campaignId: z.uuid() });

/** What every draft has. A draft is bounded, but may be unfinished. */
export const draftFields = { title: z.string().max(TITLE_LENGTH), audience: audienceSchema };

/** Days on the channel's calendar. With no start day a campaign starts when it is published. */
export const draftDates = { startDay: dayOrNone, endDay: dayOrNone };
