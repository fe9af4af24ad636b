import type { Area } from '../core/handler';
import { acceptInvite, invite, listInvites, revokeInvite } from './invites';
import { answerOffer, offerOwnership } from './ownership';
import { leaveTeam, removeStaff } from './team';

export const staff = {
  handlers: {
    'staff.invite': invite,
    'staff.listInvites': listInvites,
    'staff.revokeInvite': revokeInvite,
    'staff.accept': acceptInvite,
    'staff.remove': removeStaff,
    'staff.leave': leaveTeam,
    'staff.offerOwnership': offerOwnership,
    'staff.answerOffer': answerOffer,
  },
} satisfies Area;
