import type { Area } from '../core/handler';
import { adjustPoints } from '../loyalty/adjustPoints';
import { saveLoyalty } from '../loyalty/saveLoyalty';
import { addStamp } from '../stamps/addStamp';
import { expireProgresses } from '../stamps/expireProgresses';
import { giveReward } from '../stamps/giveReward';
import { addMember } from './addMember';
import { checkIn } from './checkIn';
import { redeem } from './redeem';
import { findMember, scan } from './scan';
import { undo } from './undo';

export const counter = {
  handlers: {
    redeem,
    addStamp,
    'counter.scan': scan,
    'counter.findMember': findMember,
    'counter.addMember': addMember,
    'counter.giveReward': giveReward,
    'counter.checkIn': checkIn,
    'counter.undo': undo,
    'counter.adjustPoints': adjustPoints,
    'counter.saveLoyalty': saveLoyalty,
  },
  sweeps: [expireProgresses],
} satisfies Area;
