import type { Member } from '@pipfold/domain/members/model';
import { RECENCY_BANDS, type MemberMix } from '@pipfold/domain/reports/model';
import { sum } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { activeMembers, criteriaFor } from '../audiences/query';
import type { SnapshotCall } from './readLedger';

/** The bands have an audience's own bounds, so a pip to the lapsed reaches as many as were reported. */
export async function readMemberMix(call: SnapshotCall): Promise<MemberMix> {
  const members = activeMembers(call, call.channel.id);
  const count = async (query: Query<Member>) =>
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
