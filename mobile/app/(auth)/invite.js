export { InviteScreen as default } from '../../src/features/accounts/linkScreens';
