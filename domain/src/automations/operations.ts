import { z } from 'zod';
import { atChannel } from '../fields';
import { operation } from '../operation';
import { automationForm } from './form';
import { AUTOMATION_KINDS } from './model';

export const automationOperations = {
  'automations.save': operation(
    'owner',
    atChannel.extend({
      kind: z.enum(AUTOMATION_KINDS),
      enabled: z.boolean(),
      form: automationForm,
    }),
  ),

  /** How many members win-back would go to if it were switched on now. */
  'automations.countLapsed': operation(
    'owner',
    atChannel.extend({ inactiveDays: automationForm.shape.inactiveDays }),
  ).returning<{ count: number }>(),
};
