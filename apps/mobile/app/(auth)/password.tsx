export { PasswordSignInScreen as default } from '@/components/auth/PasswordSignInScreen';
