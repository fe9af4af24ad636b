/** `member`, `staff` and `owner` belong to the channel `cafe`. `rival` owns another channel. */
export const PEOPLE = ['signedOut', 'stranger', 'member', 'staff', 'owner', 'rival'];

const SIGNED_IN = PEOPLE.slice(1);
const TEAM = ['staff', 'owner'];

const atCafe = { channelId: 'cafe' };
const ofMember = { userId: 'member' };
const both = { ...atCafe, ...ofMember };

export const WORLD = {
  'staffRoles/cafe_owner': { ...atCafe, userId: 'owner', role: 'owner' },
  'staffRoles/cafe_former': { ...atCafe, userId: 'former', role: 'former' },
  'staffRoles/deli_rival': { channelId: 'deli', userId: 'rival', role: 'owner' },
  'memberships/cafe_leaver': { ...atCafe, userId: 'leaver', status: 'left' },
};

const readBy = (readers, by, { id = 'sample', data = { ...both, ...by } } = {}) => ({
  id,
  data,
  by,
  get: readers,
  list: readers,
});

const ownerOnly = readBy(['owner'], atCafe);
const serverOnly = readBy([], both);
const forAllMembers = readBy(['member', 'owner'], {
  ...atCafe,
  status: 'live',
  visibility: 'members',
});
const openTotals = readBy(['owner'], { ...atCafe, book: 'open' });

/**
 * For each collection: a sample document, the filters (`by`) of a list that finds it, and who may
 * get it, list it and make its `change`. Whoever is not named may not. Nobody creates or deletes.
 */
export const ACCESS = {
  users: {
    id: 'member',
    data: { notifyEnabled: true, mutedChannelIds: [], pinnedChannelIds: [], pushes: { count: 3 } },
    change: { notifyEnabled: false, mutedChannelIds: ['cafe', 'deli'] },
    get: ['member'],
    update: ['member'],
  },
  notifications: {
    ...readBy(['member'], ofMember, { id: 'member_secret' }),
    change: { readAt: 1_800_000_000_000 },
    update: ['member'],
  },
  memberships: {
    ...readBy(['member'], ofMember, { id: 'cafe_member', data: { ...both, status: 'active' } }),
    change: { points: 1000, tier: 'gold' },
  },
  grants: readBy(['member'], ofMember, { id: 'member_secret' }),
  couponInstances: { ...readBy(['member'], both), change: { state: 'active' } },
  stampProgress: { ...readBy(['member', ...TEAM], both), change: { stamps: 10 } },
  activity: readBy(['member', 'owner'], both),

  channels: readBy(SIGNED_IN, {}, { id: 'cafe', data: { ownerId: 'owner' } }),
  pips: forAllMembers,
  coupons: forAllMembers,
  stampCards: forAllMembers,

  staffRoles: {
    ...readBy(['owner'], atCafe, {
      id: 'cafe_staff',
      data: { ...atCafe, userId: 'staff', role: 'staff' },
    }),
    change: { role: 'owner' },
    get: TEAM,
  },
  members: readBy(TEAM, both, { id: 'cafe_member' }),
  channelTags: { ...readBy(TEAM, atCafe, { id: 'cafe' }), list: [] },
  audiences: ownerOnly,
  campaigns: ownerOnly,
  automations: ownerOnly,
  links: ownerOnly,
  dayTotals: openTotals,
  monthTotals: openTotals,

  signInCodes: serverOnly,
  memberCodes: serverOnly,
  memberNumbers: serverOnly,
  recipientPages: serverOnly,
  pipViews: serverOnly,
  couponStock: serverOnly,
  redeemTokens: serverOnly,
  stampEvents: serverOnly,
  automationDues: serverOnly,
  media: serverOnly,
  jobs: serverOnly,
  receipts: serverOnly,
  rateLimits: serverOnly,
};
