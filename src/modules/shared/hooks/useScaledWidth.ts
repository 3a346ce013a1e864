import { useWindowDimensions } from 'react-native';

/** Returns the window's width in units that grow with the system's text size. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
