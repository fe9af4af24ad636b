import type { Audience } from '@pipfold/domain/audiences/model';
import { RECENCY_BANDS, type MemberMix } from '@pipfold/domain/reports/model';
import { audienceQuery } from '../audiences/query';
import type { SnapshotCall } from './readLedger';

/** Counted as audiences, so a pip to "lapsed" reaches as many as the report said. */
export async function readMemberMix(call: SnapshotCall): Promise<MemberMix> {
  async function count(audience: Audience) {
    const { query } = audienceQuery(call, call.channel, audience);
    return (await call.snapshot.get(query.count())).data().count;
  }

  const [silver, gold, ...awayAtLeast] = await Promise.all([
    count({ tiers: ['silver'] }),
    count({ tiers: ['gold'] }),
    ...RECENCY_BANDS.map((inactiveDays) => count(inactiveDays ? { inactiveDays } : 'all')),
  ]);
  const [total = 0] = awayAtLeast;
  return {
    total,
    tiers: { basic: total - silver - gold, silver, gold },
    recency: awayAtLeast.map((away, band) => away - (awayAtLeast[band + 1] ?? 0)),
  };
}
