import type { Area } from '../core/handler';
import { end, extend, unschedule } from './changes';
import { discardSendJob } from './discardSendJob';
import { deleteDraft, duplicate, saveDraft } from './drafts';
import { publish } from './publish';
import { review } from './review';
import { sendJob } from './sendJob';
import { moveDueStatuses } from './status';

export const campaigns = {
  handlers: {
    'campaigns.saveDraft': saveDraft,
    'campaigns.deleteDraft': deleteDraft,
    'campaigns.duplicate': duplicate,
    'campaigns.review': review,
    'campaigns.publish': publish,
    'campaigns.unschedule': unschedule,
    'campaigns.extend': extend,
    'campaigns.end': end,
  },
  jobs: [sendJob, discardSendJob],
  sweeps: [moveDueStatuses],
} satisfies Area;
