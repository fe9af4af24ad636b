import type { Area } from '../core/handler';
import { alignCopiesJob } from './alignCopies';
import { collectCoupon } from './collectCoupon';
import { issueRedeemToken } from './issueRedeemToken';
import { countStock, withdrawCoupon } from './ownerOperations';
import { sellOutJob } from './sellOutJob';
import { expireCopies, remindHolders } from './sweeps';

export const coupons = {
  handlers: {
    collectCoupon,
    issueRedeemToken,
    'coupons.stock': countStock,
    'coupons.withdraw': withdrawCoupon,
  },
  jobs: [alignCopiesJob, sellOutJob],
  sweeps: [expireCopies, remindHolders],
} satisfies Area;
