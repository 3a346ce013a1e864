import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Nunito_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

export const FONT_FAMILY = {
  medium: 'Nunito_500Medium',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
