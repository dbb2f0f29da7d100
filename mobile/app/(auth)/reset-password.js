export { ResetPasswordScreen as default } from '../../src/features/accounts/linkScreens';
