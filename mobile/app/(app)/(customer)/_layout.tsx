export { CustomerTabs as default } from '@/shell/CustomerTabs';
