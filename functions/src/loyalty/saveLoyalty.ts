import type { Handler } from '../core/handler';

/** Promotes nobody by itself, so a mistyped threshold can be corrected before it does harm. */
export const saveLoyalty: Handler<'counter.saveLoyalty'> = async (
  { db },
  { channelId, loyalty },
) => {
  await db.channels.doc(channelId).update({ loyalty });
};
