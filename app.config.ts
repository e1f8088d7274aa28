import type { ExpoConfig } from 'expo/config';

const GREEN = '#1B5E20';
const appId = process.env.FIELD_SURVEY_APP_ID || 'app.fieldsurvey.mobile';
const apiUrl = process.env.FIELD_SURVEY_API_URL?.replace(/\/+$/, '') || undefined;

if (apiUrl && !(/^https?:\/\//.test(apiUrl) && URL.canParse(apiUrl))) {
  throw new Error(`FIELD_SURVEY_API_URL must look like https://survey.example.org, not "${apiUrl}".`);
}

// Phones hand web links to an app only for an HTTPS domain that vouches for it.
const link = apiUrl?.startsWith('https:') ? new URL(`${apiUrl}/link`) : undefined;

const backgroundLocationReason =
  'While tracking is on and a task is in progress, your dispatcher sees where you are, even when the app is closed.';

const config: ExpoConfig = {
  name: 'Field Survey',
  slug: 'field-survey',
  version: '0.1.0',
  scheme: 'fieldsurvey',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: link && [`applinks:${link.host}`],
  },
  android: {
    package: appId,
    // A restored backup could not decrypt the token, and would copy work data off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    // Without RECEIVE_BOOT_COMPLETED, expo-task-manager crashes on the first tracked position.
    permissions: [
      'android.permission.CAMERA',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template asks to draw over other apps, which this one never does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: link && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: link.hostname, path: link.pathname }],
      },
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position marks where task photos and videos were taken, and shows you on the map.',
        locationAlwaysAndWhenInUsePermission: backgroundLocationReason,
        locationAlwaysPermission: backgroundLocationReason,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos and videos of the site for your task.',
        microphonePermission: 'The microphone records the sound of task videos.',
        photosPermission: 'Photos that you choose are added to your task.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        // Unencrypted traffic is allowed only in a build made for an http:// server, such as a trial on a local network.
        android: { usesCleartextTraffic: apiUrl?.startsWith('http:') ?? false },
        // Without it, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-font',
    'expo-localization',
    'expo-video',
    '@maplibre/maplibre-react-native',
    './plugins/withoutBackup',
    ['./plugins/withLightWindow', { color: '#F5F5F5' }],
    ['./plugins/withStorageCap', { megabytes: 512 }],
  ],
  extra: { apiUrl },
};

export default config;
