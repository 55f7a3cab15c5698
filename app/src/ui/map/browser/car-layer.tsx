import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, type ReactNode } from 'react';
import { Layer, Source, useMap } from 'react-map-gl/maplibre';
import { useTheme } from '../../theme.ts';
import type { Theme } from '../../tokens.ts';
import {
  CAR_DETAILS_PATH,
  CAR_OUTLINE_WIDTH,
  CAR_SHELL_PATH,
  CAR_VIEW_BOX_SIZE,
  carSize,
} from '../marks/car-body.tsx';
import type { MovingCar } from '../moving-cars.ts';

const LAYER_ID = 'cars';
/** Captures the size, the body colour and the outline colour. */
const IMAGE_ID_PATTERN = /^car-(\d+)-(#\w+)-(#\w+)$/;
const IMAGE_PIXEL_RATIO = 2;

/** Adds the picture of a car that `imageId` describes, if it is one of this layer's. */
export function addCarImage(map: MapLibreMap, imageId: string): void {
  const [, size, bodyColor, outlineColor] = IMAGE_ID_PATTERN.exec(imageId) ?? [];
  if (!bodyColor || !outlineColor) return;
  const pixelSize = Number(size) * IMAGE_PIXEL_RATIO;
  const context = new OffscreenCanvas(pixelSize, pixelSize).getContext('2d');
  if (!context) return;

  context.scale(pixelSize / CAR_VIEW_BOX_SIZE, pixelSize / CAR_VIEW_BOX_SIZE);
  context.fillStyle = bodyColor;
  context.fill(new Path2D(CAR_SHELL_PATH));
  context.strokeStyle = outlineColor;
  context.lineWidth = CAR_OUTLINE_WIDTH;
  context.stroke(new Path2D(CAR_SHELL_PATH));
  context.fillStyle = outlineColor;
  context.fill(new Path2D(CAR_DETAILS_PATH));
  const image = context.getImageData(0, 0, pixelSize, pixelSize);
  map.addImage(imageId, image, { pixelRatio: IMAGE_PIXEL_RATIO });
}

function createCarFeature(car: MovingCar, colors: Theme['colors']): GeoJSON.Feature {
  const { id, at, rotation, tone = 'ink' } = car;
  return {
    type: 'Feature',
    properties: { id, rotation, imageId: `car-${carSize(car)}-${colors[tone]}-${colors.surface}` },
    geometry: { type: 'Point', coordinates: [at.lng, at.lat] },
  };
}

interface CarLayerProps {
  cars: readonly MovingCar[];
  onPress?: (id: string) => void;
}

/** Draws a large fleet in one WebGL layer, because hundreds of DOM markers stall the page. */
export function CarLayer({ cars, onPress }: CarLayerProps): ReactNode {
  const { colors } = useTheme();
  const { current: map } = useMap();

  useEffect(() => {
    const subscription = map?.on('click', LAYER_ID, ({ features }) => {
      if (features?.[0]) onPress?.(String(features[0].properties.id));
    });
    return () => subscription?.unsubscribe();
  }, [map, onPress]);

  const features = cars.map((car) => createCarFeature(car, colors));
  return (
    <Source id={LAYER_ID} type="geojson" data={{ type: 'FeatureCollection', features }}>
      <Layer
        id={LAYER_ID}
        type="symbol"
        layout={{
          'icon-image': ['get', 'imageId'],
          'icon-rotate': ['get', 'rotation'],
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
          'symbol-z-order': 'source',
        }}
      />
    </Source>
  );
}
