export { CouponEditorScreen } from './CouponEditorScreen';
