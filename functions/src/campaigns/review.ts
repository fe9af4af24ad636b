import type { Audience } from '@pipfold/domain/audiences/model';
import type { Visibility } from '@pipfold/domain/campaigns/model';
import type { CampaignWithDraft, Review } from '@pipfold/domain/campaigns/operations';
import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { refuse } from '@pipfold/domain/refusals';
import { countAudience } from '../audiences/query';
import { recipientsOf } from '../audiences/recipients';
import type { ChannelCall, Handler } from '../core/handler';
import type { Plan } from './kindRules';
import { rulesOf } from './rulesOf';

function visibilityOf(plan: Plan, audience: Audience): Visibility {
  if (plan.isPublic) return 'public';
  return audience === 'all' && !plan.narrow && !plan.holdBack ? 'members' : 'granted';
}

async function listRecipients(call: ChannelCall, plan: Plan, audience: Audience) {
  const userIds = await recipientsOf(call, call.channel, audience);
  return plan.narrow ? plan.narrow(userIds) : userIds;
}

/**
 * Every check of Publish, and what it would do. Listing members costs a thousand times more than
 * counting them, so `userIds` is null unless they are to be frozen or the plan has to see them.
 */
export async function assess(
  call: ChannelCall,
  { kind, draft }: CampaignWithDraft,
  purpose: 'review' | 'publish',
) {
  requireOpen(call.channel);
  const { audience } = draft;
  const rules = rulesOf(kind);
  const plan = await rules.plan(call, draft);
  const visibility = visibilityOf(plan, audience);

  const hasSend = visibility === 'granted' || 'announce' in rules;
  const listed = 'narrow' in plan || (hasSend && purpose === 'publish');
  const userIds = listed ? await listRecipients(call, plan, audience) : null;
  const recipientCount = userIds?.length ?? (await countAudience(call, call.channel, audience));

  const awaitsJoiners = audience === 'all' && visibility !== 'granted';
  if (recipientCount === 0 && !awaitsJoiners) refuse('audienceEmpty');

  const review: Review = {
    ...plan.window,
    status: plan.window.startsAt > call.now ? 'scheduled' : 'live',
    visibility,
    recipientCount,
    heldBackCount: plan.holdBack?.(recipientCount) ?? 0,
  };
  return { plan, review, userIds };
}

export const review: Handler<'campaigns.review'> = async (call, campaign) =>
  (await assess(call, campaign, 'review')).review;
