export { SignInScreen as default } from '../../src/features/accounts/SignInScreen';
