import { blankPip } from '@pipfold/domain/pips/draft';
import { randomUUID } from 'node:crypto';
import { CHANNEL_FORM } from './testServer';

/** Publishes a draft, and leaves its send for the test to run. Returns the campaign's id. */
export async function publishOnly(server, { owner, channelId }, kind, draft) {
  const campaignId = randomUUID();
  await server.call(owner, 'campaigns.publish', { channelId, campaignId, kind, draft });
  return campaignId;
}

export async function publish(server, shop, kind, draft) {
  const campaignId = await publishOnly(server, shop, kind, draft);
  await server.runJobs();
  return campaignId;
}

export const draftPip = (server, fields = {}) => ({
  ...blankPip(CHANNEL_FORM, server.clock.time),
  title: 'Fresh cardamom buns',
  body: 'Out of the oven at three.',
  ...fields,
});

export const publishPip = (server, shop, fields) =>
  publish(server, shop, 'pip', draftPip(server, fields));
