import { audienceQuery } from '../audiences/query';
import { countOf } from '../core/database';
import type { Handler } from '../core/handler';

/** The inactive audience, less those whose absence has already had its win-back. */
export const countLapsed: Handler<'automations.countLapsed'> = async (call, { inactiveDays }) => {
  const { query } = audienceQuery(call, call.channel, { inactiveDays });
  const [lapsed, answered] = await Promise.all([
    countOf(query),
    countOf(query.where('lapseAnswered', '==', true)),
  ]);
  return { count: Math.max(0, lapsed - answered) };
};
