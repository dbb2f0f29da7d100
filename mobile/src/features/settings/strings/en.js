export default {
  changeName: 'Change name',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed. Your other devices are signed out.',
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Same as the device', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Offline lists, downloaded files and reminders will be removed from this device.',
};
