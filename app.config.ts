import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

import englishStrings from './assets/locales/en.json';
import koreanStrings from './assets/locales/ko.json';
import widgets from './src/services/device/liveStatus/widgetDefinitions.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.sallang';
// Android's shortest update period.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const WIDGET_ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** The Android string resources that the widget picker shows. */
function buildWidgetStrings(language: 'ko' | 'en'): Record<string, string> {
  return Object.fromEntries(
    widgets.flatMap(({ name, label, description }) => [
      [`${name}_label`, label[language]],
      [`${name}_description`, description[language]],
    ]),
  );
}

/** Android requires a default value for each translated string resource. */
const withDefaultWidgetStrings: ConfigPlugin = (baseConfig) =>
  withStringsXml(baseConfig, (modConfig) => {
    const items = Object.entries(buildWidgetStrings('ko')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Sallang',
  slug: 'sallang',
  version: '1.1.0',
  scheme: 'sallang',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: {
    ko: { ...koreanStrings, android: { ...koreanStrings.android, ...buildWidgetStrings('ko') } },
    en: { ...englishStrings, android: { ...englishStrings.android, ...buildWidgetStrings('en') } },
  },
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
          // The plugin gives the iOS extension no resources, so its picker text has one language.
          displayName: label.ko,
          description: description.ko,
          ios: { supportedFamilies: [isWide ? 'systemMedium' : 'systemSmall'] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [WIDGET_ICON_FONT_PATH],
        widgets: widgets.map(({ name, isWide }) => ({
          name,
          label: `@string/${name}_label`,
          description: `@string/${name}_description`,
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

export default withDefaultWidgetStrings(config);
