import { createContext, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import { type ColorName, TEXT_STYLES, type TextVariant, useColors } from '@/theme';

// Large text grows less than body text, as it does in the system's own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
};

/** The limit for banners and toasts, which take space from every screen. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** How far the system's text size can enlarge text. A layout that cannot scroll lowers it. */
export const MaxFontScaleContext = createContext(2);

/** Returns the factor by which body text is enlarged here. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_FONT_SCALES[variant] ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
