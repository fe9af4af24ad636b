import type { Area } from '../core/handler';
import { invite, resetInvite } from './invite';
import { resolveLink } from './resolveLink';
import { countShare, linkForPip } from './sharePip';

export const links = {
  handlers: {
    'links.invite': invite,
    'links.resetInvite': resetInvite,
    'links.forPip': linkForPip,
    'links.countShare': countShare,
    'links.resolve': resolveLink,
  },
} satisfies Area;
