import { refuse } from '@pipfold/domain/refusals';
import { openContext } from '@pipfold/functions/core/context';
import { readAll } from '@pipfold/functions/core/database';
import type { Services } from '@pipfold/functions/core/services';
import { createServer } from '@pipfold/functions/createServer';
import type { CollectionReference } from 'firebase-admin/firestore';
import { DEMO_LOGINS } from '../demoLogins';

async function find<Doc>(collection: CollectionReference<Doc>, field: string, value: unknown) {
  return (await readAll(collection.where(field, '==', value).limit(1)))[0] ?? refuse('notFound');
}

/** For each parameter of the app's routes, a value that has something to show in the demo data. */
export async function demoRouteParams(services: Services) {
  const { db } = await openContext(services);
  const customer = await find(db.users, 'email', DEMO_LOGINS.customer.email);
  const owner = await find(db.users, 'email', DEMO_LOGINS.owner.email);
  const cafe = await find(db.channels, 'ownerId', owner.id);
  const coupons = await readAll(db.couponInstances.where('userId', '==', customer.id));
  const invite = await createServer(services).call({ userId: owner.id }, 'links.invite', {
    channelId: cafe.id,
  });

  return {
    channelId: cafe.id,
    userId: customer.id,
    pipId: cafe.offers[0]?.pipId,
    campaignId: (await find(db.campaigns, 'draft.measured', true)).id,
    instanceId: coupons.find(({ state }) => state === 'active')?.id,
    token: invite.url.split('/').at(-1),
    kind: 'welcome',
  };
}
