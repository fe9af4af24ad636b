export { MembershipScreen } from './membership/MembershipScreen';
