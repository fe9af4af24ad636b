import { z } from 'zod';
import type { Brand } from '../channels/model';
import { atChannel, id } from '../fields';
import { operation } from '../operation';
import type { Link } from './model';

export const linkOperations = {
  /** The channel's one invite link, which is made the first time it is asked for. */
  'links.invite': operation('owner', atChannel).returning<{ url: string }>(),
  'links.resetInvite': operation('owner', atChannel),
  'links.forPip': operation('signedIn', z.object({ pipId: id })).returning<{ url: string }>(),
  /** Apart from `forPip`, so that a share sheet that is closed again counts for nothing. */
  'links.countShare': operation('signedIn', z.object({ pipId: id })),
  'links.resolve': operation('signedIn', z.object({ token: z.string().max(2000) })).returning<{
    link: Link;
    channel: Brand;
  }>(),
};
