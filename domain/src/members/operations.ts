import { z } from 'zod';
import { id } from '../fields';
import { operation } from '../operation';

export const memberOperations = {
  'members.join': operation('signedIn', z.object({ channelId: id })).returning<{
    memberNo: string;
  }>(),
};
