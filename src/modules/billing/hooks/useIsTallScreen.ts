import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** False on a small phone or with large text, where the products need the full height. */
export function useIsTallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_HEIGHT;
}
