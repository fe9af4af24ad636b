export { OfficeLayout as default } from '@/shell/OfficeLayout';
