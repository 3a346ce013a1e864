import { useWindowDimensions } from 'react-native';

/** Returns the window's size in units that grow with the system's text size. */
export function useScaledWindow(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
