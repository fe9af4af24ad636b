import { z } from 'zod';
import { audienceSchema } from '../audiences/schema';
import { atChannel, id, paragraphs } from '../fields';
import { operation } from '../operation';
import { after } from '../paging';
import { search, tag, tier } from './fields';
import { MEMBER_LIMITS, type MemberPage } from './model';
import { TAG_LIMITS } from './tags';

const someTags = z.array(tag).max(TAG_LIMITS.perMember).default([]);

export const tagForm = z.object({ tag });

export const memberOperations = {
  'members.join': operation('signedIn', atChannel).returning<{ memberNo: string }>(),
  'members.leave': operation('signedIn', atChannel),

  'members.list': operation(
    'team',
    atChannel.extend({
      audience: audienceSchema,
      search,
      after,
    }),
  ).returning<MemberPage>(),
  /** Changes all of these members or none. Any who have left meanwhile are passed over. */
  'members.update': operation(
    'owner',
    atChannel.extend({
      userIds: z.array(id).min(1).max(MEMBER_LIMITS.selected),
      addTags: someTags,
      removeTags: someTags,
      tier: tier.optional(),
    }),
  ).returning<{ count: number }>(),
  'members.saveNote': operation(
    'owner',
    atChannel.extend({ userId: id, note: paragraphs(0, MEMBER_LIMITS.noteLength) }),
  ),

  'members.countTags': operation(
    'owner',
    atChannel.extend({ tags: z.array(tag).max(TAG_LIMITS.perChannel) }),
  ).returning<{ tag: string; count: number }[]>(),
  /** Renaming to a tag that exists merges the two. */
  'members.renameTag': operation('owner', atChannel.extend({ from: tag, to: tag })),
  'members.deleteTag': operation('owner', atChannel.extend({ tag })),
};
