import { z } from 'zod';
import { atChannel, id, line } from '../fields';
import { operation } from '../operation';
import { AUDIENCE_LIMITS, type AudienceSize } from './model';
import { audienceSchema, memberFilterSchema } from './schema';

export const audienceNameForm = z.object({ name: line(1, AUDIENCE_LIMITS.nameLength) });

export const audienceOperations = {
  resolveAudience: operation(
    'owner',
    atChannel.extend({ audience: audienceSchema }),
  ).returning<AudienceSize>(),
  /** Saving under a name that is taken replaces that audience. */
  'audiences.save': operation(
    'owner',
    audienceNameForm.extend({ channelId: id, filter: memberFilterSchema }),
  ),
  'audiences.delete': operation('owner', atChannel.extend({ audienceId: id })),
};
