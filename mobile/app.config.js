const { version } = require('./package.json');
const { SHARING_APIS, withShareExtensionPrivacy } = require('./plugins/shareExtensionPrivacy');
const { colors } = require('./src/theme/tokens.json');

const appId = process.env.APP_ID ?? 'com.example.trustcheck';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const languages = ['en', 'es', 'de', 'fr'];

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1 up.');

const collected = ['UserID', 'EmailAddress', 'PurchaseHistory', 'PhotosorVideos', 'OtherUserContent'];
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: collected.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // For reading what the share extension left. `pod install` adds the reasons that other libraries declare.
  NSPrivacyAccessedAPITypes: SHARING_APIS,
};

module.exports = {
  name: 'Trust Check',
  slug: 'trust-check',
  version,
  scheme: 'trustcheck',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map((code) => [code, `./assets/permissions/${code}.json`])),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // History and screenshots belong to a session, and the session's key cannot be backed up.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: colors.action[0],
    },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
  // metro.config.js resolves the aliases; tsconfig.json's other paths are for types only.
  experiments: { tsconfigPaths: false },
  plugins: [
    // An app built with Xcode 27 does not start on iOS 27 without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Listed before expo-sharing, so that it runs after that has made the extension.
    withShareExtensionPrivacy,
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: require('./assets/permissions/en.json').ios.NSPhotoLibraryUsageDescription,
        cameraPermission: require('./assets/permissions/en.json').ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${appId}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1, supportsImageWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain', 'image/*'] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: colors.page[0],
        dark: { backgroundColor: colors.page[1] },
      },
    ],
  ],
};
