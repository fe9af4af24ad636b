import { z } from 'zod';
import { audienceSchema } from '../audiences/schema';
import { id } from '../fields';
import { operation } from '../operation';
import {
  LOG_TOPIC_NAMES,
  type CampaignReport,
  type ExportedEntry,
  type ExportedMember,
  type ExportPage,
  type Report,
  type TeamReport,
} from './model';
import { RANGE_PRESETS } from './range';

const channel = z.object({ channelId: id });

const ranged = channel.extend({
  range: z.union([z.enum(RANGE_PRESETS), z.object({ from: z.iso.date(), to: z.iso.date() })]),
});

const after = z
  .object({ keys: z.array(z.int()).min(1).max(2), id })
  .nullable()
  .default(null);

export const reportOperations = {
  report: operation('owner', ranged).returning<Report>(),
  'reports.campaign': operation(
    'owner',
    channel.extend({ campaignId: id }),
  ).returning<CampaignReport>(),
  'reports.team': operation('owner', ranged).returning<TeamReport>(),
  'reports.exportMembers': operation(
    'owner',
    channel.extend({ audience: audienceSchema, after }),
  ).returning<ExportPage<ExportedMember>>(),
  'reports.exportActivity': operation(
    'owner',
    ranged.extend({ topic: z.enum(LOG_TOPIC_NAMES).optional(), cashierId: id.optional(), after }),
  ).returning<ExportPage<ExportedEntry>>(),
};
