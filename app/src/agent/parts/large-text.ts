import { PixelRatio } from 'react-native';

const MAX_DENSE_FONT_SCALE = 1.3;

/** True when the device's text size is too large for columns or truncated cells. */
export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() > MAX_DENSE_FONT_SCALE;
}
