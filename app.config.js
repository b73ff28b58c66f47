const { readdirSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const DARK_BACKGROUND_COLOR = '#0B131C';
const LIGHT_BACKGROUND_COLOR = '#F2EBDB';
const ICON_BACKGROUND_COLOR = '#0C5C62';
const ACCENT_COLOR = '#066A66';

/**
 * Absolute paths let dev/app.config.js extend this configuration from its own directory.
 * @param {string} relativePath
 * @returns {string}
 */
function resolvePath(relativePath) {
  return path.join(__dirname, relativePath);
}

/**
 * @param {string} lang
 * @returns {string}
 */
function readMicrophonePrompt(lang) {
  return require(`./locales/${lang}.json`).permissions.microphone;
}

const UI_LANGUAGES = readdirSync(resolvePath('locales'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Wordtide',
  slug: 'wordtide',
  scheme: 'wordtide',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  locales: Object.fromEntries(
    UI_LANGUAGES.map((lang) => [
      lang === 'zh' ? 'zh-Hans' : lang,
      { ios: { NSMicrophoneUsageDescription: readMicrophonePrompt(lang) } },
    ]),
  ),
  ios: {
    bundleIdentifier: 'app.wordtide',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Shows the system's menus, pickers and share sheet in the device's language.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    associatedDomains: process.env.WORDTIDE_PASSKEY_DOMAIN
      ? [`webcredentials:${process.env.WORDTIDE_PASSKEY_DOMAIN}`]
      : [],
  },
  android: {
    package: 'app.wordtide',
    // A restored backup would clone the device id and a stale outbox. A new device restores from the server.
    allowBackup: false,
    // Expo's template declares these. The app uses only its own directories and the system's pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    resolvePath('plugins/withAndroidStorageLimit.js'),
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-video',
    [
      'expo-audio',
      {
        microphonePermission: readMicrophonePrompt('en'),
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  // These values ship inside the app, so none may be a secret. readBuildSettings validates them at start-up.
  extra: {
    WORDTIDE_FIREBASE_API_KEY: process.env.WORDTIDE_FIREBASE_API_KEY,
    WORDTIDE_FIREBASE_APP_ID: process.env.WORDTIDE_FIREBASE_APP_ID,
    WORDTIDE_FIREBASE_PROJECT_ID: process.env.WORDTIDE_FIREBASE_PROJECT_ID,
    WORDTIDE_SUPPORT_EMAIL: process.env.WORDTIDE_SUPPORT_EMAIL,
    WORDTIDE_HIDE_ACCESS_CODES_ON: process.env.WORDTIDE_HIDE_ACCESS_CODES_ON,
  },
};
