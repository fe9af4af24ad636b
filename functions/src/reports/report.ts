import { channelFigures } from '@pipfold/domain/reports/channelFigures';
import { cashierFigures } from '@pipfold/domain/reports/figures';
import { totalsIn } from '@pipfold/domain/reports/months';
import { rangeBefore } from '@pipfold/domain/reports/range';
import type { Handler } from '../core/handler';
import { readBirthdays } from './birthdays';
import { campaignFigures } from './campaignFigures';
import { readMemberMix } from './memberMix';
import { atOneMoment, readLedger } from './readLedger';
import { spanOf } from './span';
import { readTeam } from './teamReport';

export const report: Handler<'report'> = async (call, input) => {
  const { range } = spanOf(call, input.range);

  return atOneMoment(call, async (moment) => {
    const [ledger, mix, birthdays, team] = await Promise.all([
      readLedger(moment, 'open', rangeBefore(range).from),
      readMemberMix(moment),
      readBirthdays(moment, range),
      readTeam(call),
    ]);
    const totals = totalsIn(ledger, range);

    return {
      ...channelFigures(ledger, range, mix.total),
      ...(await campaignFigures(call, totals)),
      cashiers: cashierFigures(totals, team),
      mix,
      birthdays,
      madeAt: call.now,
    };
  });
};
