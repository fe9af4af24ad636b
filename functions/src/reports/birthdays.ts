import { automationId } from '@pipfold/domain/automations/model';
import type { DayRange } from '@pipfold/domain/reports/range';
import { finishedMonths, sealedMonth } from '@pipfold/domain/reports/sealed';
import { readLedger, type SnapshotCall } from './readLedger';

/** The only reader of the sealed book. Which months it lists never depends on what they hold. */
export async function readBirthdays(call: SnapshotCall, range: DayRange) {
  const { db, channel, now, snapshot } = call;
  const automation = await snapshot.get(db.automations.doc(automationId(channel.id, 'birthday')));
  if (!automation.exists) return null;

  const months = finishedMonths(range, channel.createdAt, now);
  const sealed = months[0] ? await readLedger(call, 'sealed', months[0].from) : {};
  return months.map((month) => sealedMonth(sealed, month));
}
