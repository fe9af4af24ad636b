import pMap from 'p-map';
import { countAudience } from '../audiences/query';
import type { Handler } from '../core/handler';

export const countTags: Handler<'members.countTags'> = (call, { tags }) =>
  pMap(
    tags,
    async (tag) => ({ tag, count: await countAudience(call, call.channel, { tags: [tag] }) }),
    { concurrency: 10 },
  );
