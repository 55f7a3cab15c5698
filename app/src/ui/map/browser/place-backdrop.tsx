import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { useEffect, useRef, type ReactNode } from 'react';
import { font } from '../../fonts';
import { useTheme } from '../../theme.ts';
import type { Size } from '../camera.ts';
import type { Pixel } from '../mercator.ts';

const GRID_SPACING = 48;
const MAX_LABEL_LENGTH = 24;
/** The space that one label or pin needs to itself. */
const CLEARANCE = { x: 140, y: 52 };

function drawGrid(context: CanvasRenderingContext2D, { width, height }: Size): void {
  for (let x = 0; x < width; x += GRID_SPACING) context.fillRect(x, 0, 1, height);
  for (let y = 0; y < height; y += GRID_SPACING) context.fillRect(0, y, width, 1);
}

function drawPlace(context: CanvasRenderingContext2D, label: string, { x, y }: Pixel): void {
  context.beginPath();
  context.arc(x, y, 2.5, 0, 2 * Math.PI);
  context.fill();
  context.fillText(label, x, y + 16);
}

function isOverlapping(a: Pixel, b: Pixel): boolean {
  return Math.abs(a.x - b.x) < CLEARANCE.x && Math.abs(a.y - b.y) < CLEARANCE.y;
}

interface PlaceBackdropProps extends Size {
  toPixel: (point: LatLng) => Pixel;
  /** No label is drawn near these. */
  pinPositions: LatLng[];
}

/** A grid with the names of nearby places, which needs no network request. */
export function PlaceBackdrop({
  width,
  height,
  toPixel,
  pinPositions,
}: PlaceBackdropProps): ReactNode {
  const { map: colors } = useTheme();
  const canvas = useRef<HTMLCanvasElement>(null);
  const scale = window.devicePixelRatio;

  useEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context) return;
    context.setTransform(scale, 0, 0, scale, 0, 0);
    context.clearRect(0, 0, width, height);
    context.fillStyle = colors.contour;
    drawGrid(context, { width, height });

    context.fillStyle = colors.label;
    context.font = `500 11px ${font(500).fontFamily}`;
    context.textAlign = 'center';
    const occupiedPixels = pinPositions.map(toPixel);
    for (const place of bundledPlaces) {
      const pixel = toPixel(place);
      const isInView =
        Math.min(pixel.x, width - pixel.x) > CLEARANCE.x / 2 && pixel.y > 0 && pixel.y < height;
      if (!isInView || place.label.length > MAX_LABEL_LENGTH) continue;
      if (occupiedPixels.some((occupied) => isOverlapping(occupied, pixel))) continue;
      occupiedPixels.push(pixel);
      drawPlace(context, place.label, pixel);
    }
  });

  return (
    <canvas
      ref={canvas}
      aria-hidden
      width={width * scale}
      height={height * scale}
      style={{ position: 'absolute', width, height }}
    />
  );
}
