import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const BUNDLE_ID = 'sn.tukki.app';
const PRIMARY_COLOUR = '#0E6B5A';
const SPLASH_COLOUR = '#04403A';

const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_SERVICES_FILE',
];

const LOCATION_PERMISSION_TEXT = {
  en: 'Tukki uses your location to find your nearest stop. It never leaves your phone.',
  fr: 'Tukki utilise votre position pour trouver l’arrêt le plus proche. Elle ne quitte jamais votre téléphone.',
};

/** Expo sets NODE_ENV to `production` for a release bundle; EAS runs prebuild without it. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE }: NodeJS.ProcessEnv): boolean {
  return NODE_ENV === 'production' || (EAS_BUILD_PROFILE ?? 'development') !== 'development';
}

function assertReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  const problems = RELEASE_VARIABLES.filter((name) => !environment[name]?.trim()).map(
    (name) => `${name} is not set`,
  );
  const apiUrl = environment.EXPO_PUBLIC_API_URL;
  if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    problems.push(`EXPO_PUBLIC_API_URL "${apiUrl}" is not an https:// URL`);
  }
  if (problems.length > 0) {
    throw new Error(`Cannot make a release build: ${problems.join('; ')}. See docs/release.md.`);
  }
}

/** expo-task-manager adds the `fetch` mode, but the app's only background task runs on Android. */
function removeIosBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.UIBackgroundModes;
    return plistConfig;
  });
}

/** What the server stores about a rider; docs/privacy.md has the details. */
const COLLECTED_DATA_TYPES = ['UserID', 'DeviceID', 'OtherDataTypes'].map((dataType) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
}));

/** The union of the linked libraries' manifests, which Apple does not read from static pods. */
const ACCESSED_API_TYPES = Object.entries({
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
}).map(([category, reasons]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
}));

function createPlugins(environment: NodeJS.ProcessEnv): ExpoConfig['plugins'] {
  return [
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOUR, defaultChannel: 'alerts' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 176, backgroundColor: SPLASH_COLOUR },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        enablePushNotifications: true,
        frequentUpdates: true,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ];
}

export default function createAppConfig(): ExpoConfig {
  const environment = process.env;
  if (isReleaseBuild(environment)) assertReleaseEnvironment(environment);

  return removeIosBackgroundModes({
    name: 'Tukki',
    slug: 'tukki',
    scheme: 'tukki',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOUR,
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.en } },
      fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT.fr } },
    },
    ios: {
      bundleIdentifier: BUNDLE_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES,
        NSPrivacyAccessedAPITypes: ACCESSED_API_TYPES,
      },
    },
    android: {
      package: BUNDLE_ID,
      allowBackup: false,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: PRIMARY_COLOUR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: createPlugins(environment),
  });
}
