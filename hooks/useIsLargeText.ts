import { useWindowDimensions } from 'react-native';

/** The window's width divided by `fontScale`. Below this, a long word does not fit beside an icon. */
const MIN_UNSCALED_WIDTH = 270;

/** Returns true when the system text size is so large that rows must stack and omit decorative icons. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
