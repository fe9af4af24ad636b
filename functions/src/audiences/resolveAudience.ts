import { readAll } from '../core/database';
import type { Handler } from '../core/handler';
import { audienceQuery, countAudience } from './query';

const NAMES_SHOWN = 3;

export const resolveAudience: Handler<'resolveAudience'> = async (call, { audience }) => {
  const { channel } = call;
  const [count, total, sample] = await Promise.all([
    countAudience(call, channel, audience),
    audience === 'all' ? null : countAudience(call, channel, 'all'),
    readAll(audienceQuery(call, channel, audience).query.limit(NAMES_SHOWN)),
  ]);
  return { count, total: total ?? count, names: sample.map((member) => member.displayName) };
};
