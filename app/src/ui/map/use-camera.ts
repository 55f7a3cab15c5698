import { useState } from 'react';
import { fitCamera, stillServes, type Camera, type Size, type Subject } from './camera.ts';

interface Framing {
  subjects: readonly Subject[];
  view: Size;
  closestZoom: number;
  /** A new key takes the view back from the user. */
  frameKey: string;
}

interface CameraControl {
  camera: Camera;
  /** The user has moved the map, and it stays where they left it. */
  isReleased: boolean;
  release: () => void;
  recentre: () => void;
}

export function useCamera({ subjects, view, closestZoom, frameKey }: Framing): CameraControl {
  const best = fitCamera(subjects, view, closestZoom);
  const layout = `${view.width} ${view.height}`;
  const fresh = { camera: best, frameKey, layout, isReleased: false };
  const [held, setHeld] = useState(fresh);

  const isBest = JSON.stringify(held.camera) === JSON.stringify(best);
  const serves =
    held.layout === layout && (isBest || stillServes(held.camera, best, subjects, view));
  if (held.frameKey !== frameKey || !(held.isReleased || serves)) setHeld(fresh);

  return {
    camera: held.camera,
    isReleased: held.isReleased,
    release: () => setHeld((was) => (was.isReleased ? was : { ...was, isReleased: true })),
    recentre: () => setHeld(fresh),
  };
}
