export { MyCouponsScreen } from './MyCouponsScreen';
export { RedeemScreen } from './RedeemScreen';
