import type { Area } from '../core/handler';
import { countLapsed } from './countLapsed';
import { fillDueListJob, sendDuePips } from './dueList';
import { birthMonthJob } from './markDue';
import { saveAutomation } from './saveAutomation';

export const automations = {
  handlers: { 'automations.save': saveAutomation, 'automations.countLapsed': countLapsed },
  jobs: [birthMonthJob, fillDueListJob],
  sweeps: [sendDuePips],
} satisfies Area;
