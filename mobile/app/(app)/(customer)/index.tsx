export { WalletScreen as default } from '@/customer/wallet/WalletScreen';
