const { existsSync } = require('node:fs');
const path = require('node:path');

const PUBLIC_URL = process.env.PUBLIC_URL?.replace(/\/+$/, '');
const APP_ID = process.env.APP_ID ?? 'app.tallyfolk';
const GOOGLE_SERVICES_JSON =
  process.env.GOOGLE_SERVICES_JSON ?? path.join(__dirname, 'google-services.json');
const GOOGLE_SERVICES_PLIST =
  process.env.GOOGLE_SERVICES_PLIST ?? path.join(__dirname, 'GoogleService-Info.plist');

const CORAL = '#C23B33';
const LINKED_PATHS = ['/sign-in', '/join'];
const linkHost = PUBLIC_URL?.startsWith('https:') ? new URL(PUBLIC_URL).hostname : undefined;
const crashlytics = existsSync(GOOGLE_SERVICES_JSON) && existsSync(GOOGLE_SERVICES_PLIST);

const permissionPlugins = [
  [
    'expo-image-picker',
    {
      cameraPermission:
        'Tallyfolk uses the camera when you photograph a ticket or a receipt for your group.',
      photosPermission:
        'Tallyfolk opens the photo that you choose as a document or as your picture.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Tallyfolk centres the map on you. Your position leaves the phone only if you save it as a place.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // The dev entry is a second project root that uses this config too.
  const file = (name) => `./${path.relative(projectRoot, path.join(__dirname, name))}`;
  return {
    name: 'Tallyfolk',
    slug: 'tallyfolk',
    description:
      'Split expenses and share lists and plans with the people you live and travel with.',
    scheme: ['tallyfolk', APP_ID],
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    icon: file('assets/icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: linkHost && [`applinks:${linkHost}`],
      ...(crashlytics && { googleServicesFile: GOOGLE_SERVICES_PLIST }),
    },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: file('assets/adaptive-icon.png'), backgroundColor: CORAL },
      // Groups are kept on the server, and a copy must not outlive a sign-out in a cloud backup.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: linkHost && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
        },
      ],
      ...(crashlytics && { googleServicesFile: GOOGLE_SERVICES_JSON }),
    },
    web: { bundler: 'metro', output: 'single', favicon: file('assets/favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: file('assets/mark.png'), imageWidth: 160, backgroundColor: CORAL },
      ],
      'expo-apple-authentication',
      [
        '@react-native-community/datetimepicker',
        {
          android: {
            datePicker: { colorAccent: { light: CORAL } },
            timePicker: {
              headerBackground: { light: CORAL },
              numbersSelectorColor: { light: CORAL },
            },
          },
        },
      ],
      'expo-localization',
      'expo-web-browser',
      file('scripts/with-larger-storage.js'),
      ...permissionPlugins,
      ...(crashlytics
        ? [
            '@react-native-firebase/app',
            '@react-native-firebase/crashlytics',
            ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
          ]
        : []),
    ],
    extra: { serverUrl: PUBLIC_URL, crashlytics },
  };
};
