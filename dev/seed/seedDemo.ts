import { createUser } from '@pipfold/functions/account/createUser';
import { openContext } from '@pipfold/functions/core/context';
import type { Services } from '@pipfold/functions/core/services';
import { transact } from '@pipfold/functions/core/transact';
import { createServer } from '@pipfold/functions/createServer';
import { giveRole } from '@pipfold/functions/staff/giveRole';
import { DEMO_LOGINS } from '../demoLogins';
import type { Login } from '../desk/types';

const MEMBERS = ['Amara Okafor', 'Zoë Hart', '陳美玲', 'Liam Doyle', 'Priya Nair', 'José Álvarez'];

export async function seedDemo(services: Services) {
  const { call } = createServer(services);
  const context = await openContext(services);
  const add = (login: Login) =>
    transact(context, (work) => createUser(work, { ...login, pushToken: login.email }));

  const owner = await add(DEMO_LOGINS.owner);
  const { channelId } = await call({ userId: owner.id }, 'channels.create', {
    name: 'Fogline Coffee',
    category: 'food',
    theme: 'amber',
    address: '88 Orchard Street',
    area: 'Lower East Side, New York, United States',
    lat: 40.7182,
    lng: -73.99,
    timeZone: 'America/New_York',
    currency: 'USD',
  });
  const staff = await add(DEMO_LOGINS.staff);
  await transact(context, (work) => giveRole(work, channelId, staff, 'staff'));

  const others = MEMBERS.map((displayName, index) => ({
    displayName,
    email: `member${index}@example.test`,
  }));
  for (const login of [DEMO_LOGINS.customer, ...others]) {
    await call({ userId: (await add(login)).id }, 'members.join', { channelId });
  }
}
