export { OfficeTabs as default } from '@/shell/OfficeTabs';
