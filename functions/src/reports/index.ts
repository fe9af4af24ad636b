import type { Area } from '../core/handler';
import { campaignReport } from './campaignReport';
import { exportActivity, exportMembers } from './exports';
import { foldTotals } from './foldTotals';
import { memberMix } from './memberMix';
import { report } from './report';
import { teamReport } from './teamReport';

export const reports = {
  handlers: {
    report,
    'reports.memberMix': memberMix,
    'reports.campaign': campaignReport,
    'reports.team': teamReport,
    'reports.exportMembers': exportMembers,
    'reports.exportActivity': exportActivity,
  },
  sweeps: [foldTotals],
} satisfies Area;
