import type { ExpoConfig } from 'expo/config';

import widgets from './src/services/device/liveStatus/widgetDefinitions.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.sallang';
// Android's shortest update period.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const WIDGET_ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const config: ExpoConfig = {
  name: 'Sallang',
  slug: 'sallang',
  version: '1.0.0',
  scheme: 'sallang',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ko: './assets/locales/ko.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet's "Save Image" action needs it.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: '포토 카드와 전단지를 사진첩에 저장할 때 사용해요.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFF8DE' },
    // Expo's template and libraries add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#FFFFFF' },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          '반려견과 갈 수 있는 가까운 곳을 보여 드릴 때 위치를 사용해요.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#4462D0',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    [
      'expo-image-picker',
      {
        photosPermission: '후기와 기록에 올릴 사진을 고를 때 사용해요.',
        cameraPermission: '후기와 기록에 올릴 사진을 찍을 때 카메라를 사용해요.',
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        enablePushNotifications: true,
        widgets: widgets.map(({ name, label, description, isWide }) => ({
          name,
          displayName: label,
          description,
          ios: { supportedFamilies: [isWide ? 'systemMedium' : 'systemSmall'] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [WIDGET_ICON_FONT_PATH],
        widgets: widgets.map(({ name, label, description, isWide }) => ({
          name,
          label,
          description,
          minWidth: isWide ? '250dp' : '110dp',
          minHeight: '110dp',
          targetCellWidth: isWide ? 4 : 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        })),
      },
    ],
    'expo-background-task',
  ],
};

export default config;
