import type { User } from '@pipfold/domain/account/model';
import type { Channel } from '@pipfold/domain/channels/model';
import type { Instant } from '@pipfold/domain/time';
import { createUser } from '@pipfold/functions/account/createUser';
import { openContext, type Context } from '@pipfold/functions/core/context';
import { randomId } from '@pipfold/functions/core/random';
import type { Services } from '@pipfold/functions/core/services';
import { enrol, updateMember } from '@pipfold/functions/members/membership';
import { chunk, range, uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { listTags, type MemberChanges } from '../stack/shops';
import { inOneCommit } from './inOneCommit';
import { personName } from './names';

const MEMBERS_PER_COMMIT = 200;

type Profile = { user?: Partial<User>; member?: MemberChanges; joinedAt?: Instant };

function addPage(context: Context, channel: Channel, profiles: Profile[], claimed: Set<string>) {
  return inOneCommit(context, async (commit) => {
    const work = {
      ...commit,
      // New people have no documents, and `claimed` knows their numbers, so nothing need be read.
      async get<Doc>(ref: DocumentReference<Doc>) {
        if (ref.parent.id === 'members') return undefined;
        if (ref.parent.id !== 'memberNumbers') return commit.get(ref);
        return claimed.has(ref.id) ? ({} as Doc) : void claimed.add(ref.id);
      },
    };
    const added = [];
    for (const profile of profiles) {
      work.now = profile.joinedAt ?? context.now;
      const user = createUser(work, {
        email: `${randomId().toLowerCase()}@example.test`,
        pushToken: randomId(),
        timeZone: channel.timeZone,
        ...profile.user,
      });
      const member = await enrol(work, channel, user);
      added.push({
        user,
        member: profile.member ? updateMember(work, member, profile.member) : member,
      });
    }
    listTags(work, channel.id, uniq(added.flatMap(({ member }) => member.tags)));
    return added;
  });
}

/** Makes `count` new people members, through the server's own joining code. */
export async function addMembers(
  services: Services,
  channel: Channel,
  count: number,
  describe: (index: number) => Profile = () => ({}),
) {
  const context = await openContext(services);
  const numbers = await context.db.memberNumbers
    .where('channelId', '==', channel.id)
    .select()
    .get();
  const claimed = new Set(numbers.docs.map(({ id }) => id));

  const profiles = range(count).map((index) => {
    const profile = describe(index);
    return { ...profile, user: { displayName: personName(index), ...profile.user } };
  });
  const add = (page: Profile[]) => addPage(context, channel, page, claimed);
  // One commit at a time: they share the day's totals, and would wait on each other's locks.
  return (await pMap(chunk(profiles, MEMBERS_PER_COMMIT), add, { concurrency: 1 })).flat();
}
