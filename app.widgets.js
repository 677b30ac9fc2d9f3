const widgets = require('./src/services/device/liveStatus/widgetDefinitions.json');

// Android's shortest update period.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;
const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/**
 * The config plugins of the widgets, the Live Activity and their background refresh.
 * @param {string} applicationId
 * @returns {NonNullable<import('expo/config').ExpoConfig['plugins']>}
 */
exports.createWidgetPlugins = (applicationId) => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${applicationId}.widgets`,
      groupIdentifier: `group.${applicationId}`,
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
      fonts: [ICON_FONT_PATH],
      widgets: widgets.map(({ name, label, description, isWide }) => ({
        name,
        label,
        description,
        minWidth: isWide ? '250dp' : '110dp',
        minHeight: '110dp',
        targetCellWidth: isWide ? 4 : 2,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: UPDATE_PERIOD_MS,
      })),
    },
  ],
  'expo-background-task',
];
