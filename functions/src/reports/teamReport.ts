import { cashierFigures } from '@pipfold/domain/reports/figures';
import { totalsIn } from '@pipfold/domain/reports/months';
import { readAll } from '../core/database';
import type { ChannelCall, Handler } from '../core/handler';
import { atOneMoment, readLedger } from './readLedger';
import { spanOf } from './span';

/** The channel's people, past ones included. */
export const readTeam = ({ db, channel }: ChannelCall) =>
  readAll(db.staffRoles.where('channelId', '==', channel.id));

export const teamReport: Handler<'reports.team'> = async (call, input) => {
  const span = spanOf(call, input.range);
  const [ledger, team] = await Promise.all([
    atOneMoment(call, (moment) => readLedger(moment, 'open', span.range.from)),
    readTeam(call),
  ]);
  return { ...span, cashiers: cashierFigures(totalsIn(ledger, span.range), team) };
};
