import { RECENCY_BANDS, type MemberMix } from '@pipfold/domain/reports/model';
import { sum } from 'es-toolkit';
import { activeMembers, criteriaFor } from '../audiences/query';
import type { Handler } from '../core/handler';
import { atOneMoment, type SnapshotCall } from './readLedger';

/** The bands have an audience's own bounds, so a pip to the lapsed reaches as many as were reported. */
async function readMemberMix(call: SnapshotCall): Promise<MemberMix> {
  const members = activeMembers(call, call.channel.id);
  const count = async (query: typeof members) =>
    (await call.snapshot.get(query.count())).data().count;
  const awaySince = (inactiveDays: number) =>
    criteriaFor(call, call.channel, { inactiveDays }).lastActiveBy;

  const bands = RECENCY_BANDS.map((from, band) => {
    const until = RECENCY_BANDS[band + 1];
    const away = from ? members.where('lastActiveAt', '<=', awaySince(from)) : members;
    return until ? away.where('lastActiveAt', '>', awaySince(until)) : away;
  });
  const [silver, gold, ...recency] = await Promise.all([
    count(members.where('tier', '==', 'silver')),
    count(members.where('tier', '==', 'gold')),
    ...bands.map(count),
  ]);

  const total = sum(recency);
  return { total, tiers: { basic: total - silver - gold, silver, gold }, recency };
}

export const memberMix: Handler<'reports.memberMix'> = (call) => atOneMoment(call, readMemberMix);
