export { PasswordChangeScreen as default } from '@/components/settings/PasswordChangeScreen';
