import type { AutomationForm } from '@pipfold/domain/automations/form';
import type { AutomationKind } from '@pipfold/domain/automations/model';
import { BLANK_WORDING } from '@pipfold/domain/coupons/wording';
import { refuse } from '@pipfold/domain/refusals';
import type { StampCardDraft } from '@pipfold/domain/stamps/draft';
import type { Instant } from '@pipfold/domain/time';
import { readAll } from '@pipfold/functions/core/database';
import { transactWithoutLocks } from '@pipfold/functions/core/transact';
import { giveRole } from '@pipfold/functions/staff/giveRole';
import { DEMO_LOGINS } from '../../demoLogins';
import { openShop, type ShopProfile } from '../openShop';
import type { Stage } from '../stage';

const PROFILE: ShopProfile = {
  name: 'Fogline Coffee',
  category: 'food',
  theme: 'amber',
  area: 'Lower East Side',
  address: '88 Orchard Street',
  lat: 40.7182,
  lng: -73.99,
  logo: 'cup',
  palette: { wall: '#FBD9A0', dark: '#462900', main: '#C4561D', pop: '#F0A63C' },
};

const STAFF = [DEMO_LOGINS.staff, { email: 'barista@example.test', displayName: 'Marisol Vega' }];

// "One stamp to go" stays off, so that there is a switch to try.
const AUTOMATIC_PIPS: (Omit<AutomationForm, 'inactiveDays'> & { kind: AutomationKind })[] = [
  {
    kind: 'welcome',
    title: 'Welcome to Fogline',
    body: 'We are glad you are here. Your next coffee comes with a little off.',
    coupon: { ...BLANK_WORDING, title: 'Welcome drink', percent: '15', lastsDays: 21 },
  },
  {
    kind: 'birthday',
    title: 'Happy birthday month',
    body: 'Come in for a slice of cake on us.',
    coupon: {
      ...BLANK_WORDING,
      title: 'Birthday cake',
      offerKind: 'freeItem',
      freeItem: 'slice of cake',
      lastsDays: 30,
    },
  },
  {
    kind: 'winBack',
    title: 'We have kept your seat',
    body: 'It has been a while. Here is something for your next visit.',
    coupon: { ...BLANK_WORDING, title: 'Welcome back', percent: '30', lastsDays: 14 },
  },
];

/** The demo owner's café on its first day: staff, two stamp cards and automatic pips. */
export async function openCafe(stage: Stage, openedAt: Instant) {
  const owner = await stage.addUser(DEMO_LOGINS.owner);
  const shop = await openShop(stage, owner.id, PROFILE, openedAt);
  const { channel } = shop;
  const channelId = channel.id;

  for (const login of STAFF) {
    const user = await stage.addUser(login);
    await transactWithoutLocks({ ...stage, now: openedAt }, (work) =>
      giveRole(work, channelId, user, 'staff'),
    );
  }
  for (const { kind, ...form } of AUTOMATIC_PIPS) {
    await stage.call(openedAt, owner.id, 'automations.save', {
      channelId,
      kind,
      enabled: true,
      form: { ...form, inactiveDays: 45 },
    });
  }

  async function addCard(fields: Partial<StampCardDraft>) {
    const id = await shop.publishStampCard(openedAt, fields);
    return (await stage.db.stampCards.doc(id).get()).data() ?? refuse('notFound');
  }
  const roles = await readAll(stage.db.staffRoles.where('channelId', '==', channelId));
  return {
    ...shop,
    tills: roles.map((role) => ({ ...stage, channel, role, userId: role.userId, receiptId: null })),
    coffeeCard: await addCard({
      title: 'Coffee card',
      reward: 'Any drink on the house',
      stampsRequired: 10,
      icon: 'coffee',
    }),
    lunchCard: await addCard({
      title: 'Lunch card',
      reward: 'A toasted sandwich',
      stampsRequired: 6,
      icon: 'croissant',
    }),
  };
}

export type Cafe = Awaited<ReturnType<typeof openCafe>>;
