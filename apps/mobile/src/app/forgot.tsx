export { ForgotScreen as default } from '@/features/accounts/ResetScreens';
