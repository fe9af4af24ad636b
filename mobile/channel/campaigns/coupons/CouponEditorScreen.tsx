import { CampaignEditor } from '../editor/CampaignEditor';
import { couponUi } from './couponUi';

/** Makes a coupon in four steps. */
export function CouponEditorScreen() {
  return <CampaignEditor ui={couponUi} />;
}
