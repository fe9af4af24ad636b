import { channelFigures } from '@pipfold/domain/reports/channelFigures';
import { cashierFigures } from '@pipfold/domain/reports/figures';
import type { RangeReport } from '@pipfold/domain/reports/model';
import { totalsIn, type Ledger } from '@pipfold/domain/reports/months';
import { rangeBefore, type DayRange } from '@pipfold/domain/reports/range';
import type { Handler } from '../core/handler';
import { readBirthdays } from './birthdays';
import { campaignFigures } from './campaignFigures';
import { atOneMoment, membersCarriedOver, readLedger, type SnapshotCall } from './readLedger';
import { spanOf } from './span';
import { readTeam } from './teamReport';

/** Takes the ledger while it is still being read, so that the other reads go on beside it. */
export async function reportFrom(
  call: SnapshotCall,
  range: DayRange,
  reading: Promise<Ledger>,
): Promise<RangeReport> {
  const summing = reading.then((ledger) => totalsIn(ledger, range));
  const [ledger, totals, campaigns, carriedOver, birthdays, team] = await Promise.all([
    reading,
    summing,
    summing.then((sum) => campaignFigures(call, sum)),
    membersCarriedOver(call, rangeBefore(range).from),
    readBirthdays(call, range),
    readTeam(call),
  ]);

  return {
    ...channelFigures(ledger, range, carriedOver),
    ...campaigns,
    cashiers: cashierFigures(totals, team),
    birthdays,
    madeAt: call.now,
  };
}

export const report: Handler<'report'> = async (call, input) => {
  const { range } = spanOf(call, input.range);
  return atOneMoment(call, (moment) =>
    reportFrom(moment, range, readLedger(moment, 'open', rangeBefore(range).from)),
  );
};
