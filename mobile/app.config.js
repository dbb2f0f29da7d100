const { withEntitlementsPlist } = require('expo/config-plugins');
const { version } = require('../package.json');

const BRAND = '#0f6cbd';
const APP_ID = process.env.EWMS_APP_ID ?? 'org.ewms.app';

/** Reminders are local, and the right to remote pushes would need a capability on the signing account. */
const withoutRemotePush = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = {
  name: 'EWMS',
  slug: 'ewms',
  version,
  scheme: 'ewms',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: "EWMS connects to your office's server." },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // The cache holds the office's records, which do not belong in a personal cloud backup.
    allowBackup: false,
    // Without exact alarms, Android may hold a meeting's reminder until after it has begun.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Listed first, so that it runs last.
    withoutRemotePush,
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    // A server on an office network often has no certificate.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  ],
  extra: { sentryDsn: process.env.SENTRY_DSN },
};
