import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.damson.shopper';
const PRIMARY_COLOR = '#6D28D9';

function assertHttpsApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A production build needs EXPO_PUBLIC_API_URL to be an HTTPS URL, such as https://api.example.com. ` +
        `Its value is "${apiUrl}".`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Damson',
    slug: 'damson',
    version: '1.0.0',
    scheme: 'damson',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: '#F1EBFD',
      },
      // The cache holds receipts and shopping lists.
      allowBackup: false,
      // Expo's template and modules add these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.WRITE_SETTINGS',
      ],
    },
    plugins: [
      'expo-router',
      'expo-background-task',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'reminders' },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#FAFAFA',
          dark: { backgroundColor: '#141415' },
        },
      ],
      // The plugin adds a build step that uploads source maps, and that step fails without a token.
      ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
  };
}
