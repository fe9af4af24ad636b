import type { InputOf } from '@pipfold/domain/operations';
import { refuse } from '@pipfold/domain/refusals';
import { openContext } from '@pipfold/functions/core/context';
import type { Services } from '@pipfold/functions/core/services';
import { transact } from '@pipfold/functions/core/transact';
import type { Work } from '@pipfold/functions/core/work';
import { enrol, updateMember } from '@pipfold/functions/members/membership';
import { giveRole } from '@pipfold/functions/staff/giveRole';
import { FieldValue } from 'firebase-admin/firestore';
import type { StackUrls } from '../addresses';
import type { Login } from '../desk/types';
import { signIn, type Person } from './callables';

type ChannelForm = InputOf<'channels.create'>;
export type MemberChanges = Parameters<typeof updateMember>[2];

const CHANNEL_FORM: ChannelForm = {
  name: 'Corner Café',
  category: 'food',
  theme: 'amber',
  address: '1 Main Street',
  area: 'Brooklyn, New York, United States',
  lat: 40.65,
  lng: -73.95,
  timeZone: 'America/New_York',
  currency: 'USD',
};

/** Adds tags that were written straight onto members to the list that the channel picks from. */
export function listTags(work: Work, channelId: string, tags: string[] = []) {
  if (tags.length === 0) return;
  const list = { id: channelId, channelId, tags: FieldValue.arrayUnion(...tags) };
  work.merge(work.db.channelTags.doc(channelId), list);
}

/** A new owner's new channel on a running stack, with short cuts to staff and members. */
export async function createShop(
  { urls, services }: { urls: StackUrls; services: Services },
  form: Partial<ChannelForm> = {},
) {
  const commit = async <Result>(body: (work: Work) => Result | Promise<Result>) =>
    transact(await openContext(services), body);

  const owner = await signIn(urls, { displayName: 'Olive Owner' });
  const { channelId } = await owner.call('channels.create', { ...CHANNEL_FORM, ...form });
  const channel =
    (await commit((work) => work.get(work.db.channels.doc(channelId)))) ?? refuse('notFound');

  return {
    owner,
    channelId,
    channel,
    async addStaff(login: Partial<Login> = {}) {
      const person = await signIn(urls, { displayName: 'Sam Staff', ...login });
      await commit((work) => giveRole(work, channelId, person, 'staff'));
      return person;
    },
    /** `changes` sets tags, tier, points or lastVisitAt. */
    async addMember(who: Partial<Login> | Person = {}, changes?: MemberChanges) {
      const person = 'id' in who ? who : await signIn(urls, who);
      const member = await commit((work) => enrol(work, channel, person));
      if (changes) {
        await commit((work) => listTags(work, channelId, updateMember(work, member, changes).tags));
      }
      return { ...person, memberNo: member.memberNo };
    },
  };
}
