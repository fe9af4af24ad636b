import { z } from 'zod';
import { audienceSchema } from '../audiences/schema';
import { atChannel, id, refusedAs } from '../fields';
import { operation } from '../operation';
import { after } from '../paging';
import type { Day } from '../time';
import {
  LOG_TOPIC_NAMES,
  type CampaignReport,
  type ExportedEntry,
  type ExportedMember,
  type ExportPage,
  type MemberMix,
  type RangeReport,
  type TeamReport,
} from './model';
import { faultOf, RANGE_PRESETS } from './range';

const customRange = z.object({ from: z.iso.date(), to: z.iso.date() });

/** For the form. It refuses what `resolveRange` would. */
export const customRangeOn = (today: Day) =>
  customRange.superRefine((range, context) => {
    const fault = context.issues.length === 0 && faultOf(range, today);
    if (fault)
      context.addIssue({ code: 'custom', path: ['from'], ...refusedAs(fault.code, fault.values) });
  });

export const rangeChoice = z.union([z.enum(RANGE_PRESETS), customRange]);

const ranged = atChannel.extend({ range: rangeChoice });

export const reportOperations = {
  report: operation('owner', ranged).returning<RangeReport>(),
  'reports.memberMix': operation('owner', atChannel).returning<MemberMix>(),
  'reports.campaign': operation(
    'owner',
    atChannel.extend({ campaignId: id }),
  ).returning<CampaignReport>(),
  'reports.team': operation('owner', ranged).returning<TeamReport>(),
  'reports.exportMembers': operation(
    'owner',
    atChannel.extend({ audience: audienceSchema, after }),
  ).returning<ExportPage<ExportedMember>>(),
  'reports.exportActivity': operation(
    'owner',
    ranged.extend({ topic: z.enum(LOG_TOPIC_NAMES).optional(), cashierId: id.optional(), after }),
  ).returning<ExportPage<ExportedEntry>>(),
};
