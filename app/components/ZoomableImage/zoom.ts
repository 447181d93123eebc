export interface Size {
  width: number;
  height: number;
}

/** A position relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The image is scaled about its centre, which is then moved to `x`, `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Multiplies the scale by `factor`, keeping the part of the image under `focus` in place. */
export function scaleAroundPoint(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * appliedFactor,
    y: focus.y - (focus.y - zoom.y) * appliedFactor,
  };
}

/** Centres the image on an axis where it is smaller than `viewport`; otherwise keeps its edges outside it. */
export function clampToViewport(zoom: Zoom, viewport: Size, aspectRatio: number): Zoom {
  'worklet';
  const scaledWidth = Math.min(viewport.width, viewport.height * aspectRatio) * zoom.scale;
  const maxX = Math.max(0, (scaledWidth - viewport.width) / 2);
  const maxY = Math.max(0, (scaledWidth / aspectRatio - viewport.height) / 2);
  return { scale: zoom.scale, x: clampValue(zoom.x, -maxX, maxX), y: clampValue(zoom.y, -maxY, maxY) };
}
