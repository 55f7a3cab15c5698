import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { MarkerAnimated } from 'react-native-maps';
import { useTheme } from '../../theme.ts';

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWING_MS = 500;

export type PictureMarkerProps = ComponentProps<typeof MarkerAnimated> & {
  /** Everything that the picture depends on, but for the theme. */
  looks: unknown[];
};

/**
 * Android shows a marker as a snapshot of its views. Retaking that on every frame is costly, so
 * it is done only for a moment after the picture changes.
 */
export function PictureMarker({ looks, ...marker }: PictureMarkerProps): ReactNode {
  const picture = JSON.stringify([useTheme().scheme, looks]);
  const [drawn, setDrawn] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(picture), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [picture]);

  return <MarkerAnimated anchor={MIDDLE} tracksViewChanges={drawn !== picture} {...marker} />;
}
