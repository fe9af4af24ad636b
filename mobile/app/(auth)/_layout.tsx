export { SignInLayout as default } from '@/shell/SignInLayout';
