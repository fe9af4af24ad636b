import { automationId } from '@pipfold/domain/automations/model';
import { BLANK_WORDING } from '@pipfold/domain/coupons/wording';

export const GIFT = { ...BLANK_WORDING, title: 'A little gift', lastsDays: 7 };

/** Saves an automatic pip, titled with its kind and on unless told otherwise, and returns it. */
export async function automate(
  server,
  { owner, channelId },
  kind,
  { enabled = true, ...fields } = {},
) {
  const form = { title: kind, body: 'See you soon.', inactiveDays: 30, coupon: null, ...fields };
  await server.call(owner, 'automations.save', { channelId, kind, enabled, form });
  await server.runJobs();
  return server.read(server.db.automations.doc(automationId(channelId, kind)));
}
