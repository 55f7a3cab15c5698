import {
  CAR_DETAILS_PATH,
  CAR_OUTLINE_WIDTH,
  CAR_SHELL_PATH,
  CAR_VIEW_BOX_SIZE,
} from '../marks/car-body.tsx';

/** Copying a sprite is much faster than rotating it, so each multiple of this angle has its own. */
const ROTATION_STEP_DEGREES = 10;

interface CarAppearance {
  /** The side of the sprite, in device pixels. */
  size: number;
  /** Degrees clockwise from north. */
  rotation: number;
  bodyColor: string;
  outlineColor: string;
}

const spritesByKey = new Map<string, OffscreenCanvas>();

function createSprite({ size, rotation, bodyColor, outlineColor }: CarAppearance): OffscreenCanvas {
  const sprite = new OffscreenCanvas(size, size);
  const context = sprite.getContext('2d');
  if (!context) return sprite;
  context.translate(size / 2, size / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.translate(-size / 2, -size / 2);
  context.scale(size / CAR_VIEW_BOX_SIZE, size / CAR_VIEW_BOX_SIZE);
  context.fillStyle = bodyColor;
  context.fill(new Path2D(CAR_SHELL_PATH));
  context.strokeStyle = outlineColor;
  context.lineWidth = CAR_OUTLINE_WIDTH;
  context.stroke(new Path2D(CAR_SHELL_PATH));
  context.fillStyle = outlineColor;
  context.fill(new Path2D(CAR_DETAILS_PATH));
  return sprite;
}

/** Returns `CarBody` as a cached bitmap. */
export function getCarSprite(appearance: CarAppearance): OffscreenCanvas {
  const roundedRotation =
    Math.round(appearance.rotation / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES;
  const rotation = ((roundedRotation % 360) + 360) % 360;
  const key = `${appearance.size} ${rotation} ${appearance.bodyColor} ${appearance.outlineColor}`;
  const sprite = spritesByKey.get(key) ?? createSprite({ ...appearance, rotation });
  spritesByKey.set(key, sprite);
  return sprite;
}
