export { MemberCodeScreen as default } from '@/customer/wallet/MemberCodeScreen';
