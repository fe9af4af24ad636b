import { randomUUID } from 'node:crypto';
import { blankPip } from '@pipfold/domain/pips/draft';

export const TITLE = 'Fresh cardamom buns';
export const BODY = 'Out of the oven at three.';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function writePip(page, title = TITLE) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Message' }).fill(BODY);
}

/** Publishes without the screens, and returns the campaign's id. */
export async function publish({ owner, channelId }, kind, draft) {
  const campaignId = randomUUID();
  await owner.call('campaigns.publish', { channelId, campaignId, kind, draft });
  return campaignId;
}

export const publishPip = (shop, fields = {}) =>
  publish(shop, 'pip', {
    ...blankPip(shop.channel, Date.now()),
    title: TITLE,
    body: BODY,
    ...fields,
  });

/** One line of the reach on a pip's page. */
export const reachLine = (page, name) => page.getByRole('group', { name, exact: true });
