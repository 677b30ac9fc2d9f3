import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansKR_500Medium } from '@expo-google-fonts/noto-sans-kr/500Medium';
import { NotoSansKR_700Bold } from '@expo-google-fonts/noto-sans-kr/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

/** The argument of `useFonts`. Per-weight imports keep the other six weights out of the bundle. */
export const fontAssets = {
  NotoSansKR_400Regular,
  NotoSansKR_500Medium,
  NotoSansKR_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

export const fontFamilies = {
  regular: 'NotoSansKR_400Regular',
  medium: 'NotoSansKR_500Medium',
  bold: 'NotoSansKR_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 34 },
  header: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 30 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 26 },
  button: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 24 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
