import type { Area } from '../core/handler';
import { listRecipients } from './listRecipients';
import { readTrial } from './readTrial';
import { sendTest } from './sendTest';
import { view } from './view';

export const pips = {
  handlers: {
    'pips.sendTest': sendTest,
    'pips.view': view,
    'pips.recipients': listRecipients,
    'pips.trial': readTrial,
  },
} satisfies Area;
