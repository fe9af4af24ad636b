import { blankPip } from '@pipfold/domain/pips/draft';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createUser } from '../src/account/createUser';
import { readAll } from '../src/core/database';
import { transactWithoutLocks } from '../src/core/transact';
import { enrol } from '../src/members/membership';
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

export const campaignOf = ({ db, read }, campaignId) => read(db.campaigns.doc(campaignId));

/** Calls one of the operations that name a campaign, as the shop's owner. */
export const onCampaign = (server, { owner, channelId }, name, campaignId, more = {}) =>
  server.call(owner, name, { channelId, campaignId, ...more });

/** The users who have a pip in their Inbox, sorted. */
export async function recipientsOf({ db }, pipId) {
  const items = await readAll(
    db.notifications.where('kind', '==', 'pip').where('refId', '==', pipId),
  );
  return items.map(({ userId }) => userId).sort();
}

export const idsOf = (users) => users.map(({ id }) => id).sort();

/** Enough members to fill pages, written in one commit. */
export const addCrowd = async (server, channel, count) =>
  transactWithoutLocks(await server.context(), (work) =>
    Promise.all(
      range(count).map(async (index) => {
        const user = createUser(work, {
          email: `guest${index}@example.test`,
          displayName: `Guest ${index}`,
          pushToken: `phone${index}`,
        });
        await enrol(work, channel, user);
        return user;
      }),
    ),
  );
