import type { ExpoConfig } from 'expo/config';

type Environment = Record<string, string | undefined>;
type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'com.millrace.app';
const ACCENT_COLOR = '#1B5FD6';
const RELEASE_VARIABLES = [
  'API_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICES_PLIST',
];

// The project template and libraries declare these; the system pickers need none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function assertReleaseEnvironment(env: Environment): void {
  const missingNames = RELEASE_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `A release build requires ${missingNames.join(', ')}. ` +
        'See .env.example, or set APP_VARIANT=development for a development build.',
    );
  }
  if (!env.API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got ${env.API_URL}`);
  }
}

function getPlugins(env: Environment): Plugins {
  // The Firebase plugins throw without their services files.
  const firebasePlugins =
    env.GOOGLE_SERVICES_JSON || env.GOOGLE_SERVICES_PLIST
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : [];
  return [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    // React Native Firebase requires dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Millrace uses the camera to add a photo to an inquiry or a chat.',
        photosPermission:
          'Millrace uses the photos you choose to add them to an inquiry or a chat.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/splash-icon.png', imageWidth: 160, backgroundColor: '#FFFFFF' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ...firebasePlugins,
  ];
}

export function createConfig(env: Environment): ExpoConfig {
  // Expo sets NODE_ENV for a release bundle, which a development variant left in .env cannot undo.
  if (env.APP_VARIANT !== 'development' || env.NODE_ENV === 'production') {
    assertReleaseEnvironment(env);
  }
  return {
    name: 'Millrace',
    slug: 'millrace',
    scheme: 'millrace',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './src/assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: env.GOOGLE_SERVICES_PLIST || undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './src/assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      // Cached orders and downloaded documents must not reach a personal cloud backup.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: env.GOOGLE_SERVICES_JSON || undefined,
    },
    plugins: getPlugins(env),
    extra: { apiUrl: env.API_URL || 'http://localhost:8000' },
  };
}

export default (): ExpoConfig => createConfig(process.env);
