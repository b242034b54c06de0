/** A photo that zooms and pans under a frame. The frame never leaves the photo or the screen. */
import { clamp, fitInside, type Crop, type Size } from './crop';

export interface Point {
  x: number;
  y: number;
}

/** What is framed and how it is viewed, on a stage of any size. */
export interface Framing {
  crop: Crop;
  /** At 1 the whole photo fits. */
  zoom: number;
  /** The spot in the middle of the stage, in shares of the photo's sides. */
  centre: Point;
}

/** Edges in points, from the stage's top left corner. */
export type Rect = Record<keyof Crop, number>;

/** A framing as it lies on one stage. */
export interface Layout {
  /** Where the frame may be, with its grips still on the stage. */
  room: Rect;
  picture: Rect;
  frame: Rect;
}

export const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

export type Corner = (typeof CORNERS)[number];

/** What a finger drags. */
export type Hold = Corner | 'frame' | 'photo';

export const GRIP_SIZE = 18;
const MARGIN = GRIP_SIZE + 8;
/** How far a finger may miss a grip or a thin frame. */
const REACH = 24;
const SMALLEST_FRAME = 6;
const MAX_ZOOM = 16;

export const unzoomed = (crop: Crop): Framing => ({ crop, zoom: 1, centre: { x: 0.5, y: 0.5 } });

export const sizeOf = ({ left, top, right, bottom }: Rect): Size => ({ width: right - left, height: bottom - top });

export const centreOf = ({ left, top, right, bottom }: Rect): Point => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });

const mapEdges = (rect: Rect, across: (x: number) => number, down: (y: number) => number): Rect => ({
  left: across(rect.left),
  top: down(rect.top),
  right: across(rect.right),
  bottom: down(rect.bottom),
});

const moved = (rect: Rect, by: Point) =>
  mapEdges(
    rect,
    (x) => x + by.x,
    (y) => y + by.y,
  );

const scaled = (rect: Rect, factor: number, about: Point) =>
  mapEdges(
    rect,
    (x) => about.x + factor * (x - about.x),
    (y) => about.y + factor * (y - about.y),
  );

const overlap = (rect: Rect, { left, top, right, bottom }: Rect) =>
  mapEdges(
    rect,
    (x) => clamp(x, left, right),
    (y) => clamp(y, top, bottom),
  );

/** The move nearest to `wish` that leaves `rect` within `bounds`. */
const moveWithin = (rect: Rect, bounds: Rect, wish: Point = { x: 0, y: 0 }): Point => ({
  x: clamp(wish.x, bounds.left - rect.left, bounds.right - rect.right),
  y: clamp(wish.y, bounds.top - rect.top, bounds.bottom - rect.bottom),
});

/** Moves the photo and the frame together, as near to `wish` as keeps the frame in view. */
function moveBoth({ room, picture, frame }: Layout, wish?: Point): Layout {
  const move = moveWithin(frame, room, wish);
  return { room, picture: moved(picture, move), frame: moved(frame, move) };
}

const zoomOf = ({ picture, room }: Layout) => sizeOf(picture).width / fitInside(sizeOf(picture), sizeOf(room)).width;

/** Where `part` lies in `whole`, in shares of its sides. */
export function cropOf(part: Rect, whole: Rect): Crop {
  const { width, height } = sizeOf(whole);
  return mapEdges(
    overlap(part, whole),
    (x) => (x - whole.left) / width,
    (y) => (y - whole.top) / height,
  );
}

/** The crop is kept on any stage: where the frame would not fit, the view gives way. */
export function layOut({ crop, zoom, centre }: Framing, photo: Size, stage: Size): Layout {
  const room = { left: MARGIN, top: MARGIN, right: stage.width - MARGIN, bottom: stage.height - MARGIN };
  const framed = mapEdges(
    crop,
    (x) => x * photo.width,
    (y) => y * photo.height,
  );
  const scaleToFit = (size: Size) => fitInside(size, sizeOf(room)).width / size.width;
  const scale = Math.min(zoom * scaleToFit(photo), scaleToFit(sizeOf(framed)));
  const middle = { x: centre.x * photo.width, y: centre.y * photo.height };
  const place = (pixels: Rect) => moved(scaled(pixels, scale, middle), between(middle, centreOf(room)));
  const picture = place({ left: 0, top: 0, right: photo.width, bottom: photo.height });
  return moveBoth({ room, picture, frame: place(framed) });
}

export function framingOf(layout: Layout): Framing {
  const { room, picture, frame } = layout;
  const { width, height } = sizeOf(picture);
  const { x, y } = centreOf(room);
  return {
    crop: cropOf(frame, picture),
    zoom: zoomOf(layout),
    centre: { x: (x - picture.left) / width, y: (y - picture.top) / height },
  };
}

/** The middle of a grip. It lies outside its corner, so that it hides nothing in the frame. */
export const gripAt = (frame: Rect, [row, side]: Corner): Point => ({
  x: frame[side] + (side === 'left' ? -GRIP_SIZE : GRIP_SIZE) / 2,
  y: frame[row] + (row === 'top' ? -GRIP_SIZE : GRIP_SIZE) / 2,
});

export function holdAt({ room, picture, frame }: Layout, finger: Point): Hold {
  const fromCentre = between(centreOf(frame), finger);
  const corner = [fromCentre.y < 0 ? 'top' : 'bottom', fromCentre.x < 0 ? 'left' : 'right'] as const;
  const fromGrip = between(gripAt(frame, corner), finger);
  if (Math.max(Math.abs(fromGrip.x), Math.abs(fromGrip.y)) <= REACH) return corner;

  const { width, height } = sizeOf(frame);
  const seen = sizeOf(overlap(picture, room));
  const isOnFrame = Math.abs(fromCentre.x) <= width / 2 && Math.abs(fromCentre.y) <= Math.max(height / 2, REACH);
  // A frame over most of the view leaves nowhere else to take hold of the photo.
  return isOnFrame && width * height <= (seen.width * seen.height) / 2 ? 'frame' : 'photo';
}

export function drag(layout: Layout, hold: Hold, by: Point): Layout {
  const { room, picture, frame } = layout;
  if (hold === 'photo') {
    const back = moveWithin(frame, picture, { x: -by.x, y: -by.y });
    return { ...layout, picture: moved(picture, { x: -back.x, y: -back.y }) };
  }
  const bounds = overlap(picture, room);
  if (hold === 'frame') return { ...layout, frame: moved(frame, moveWithin(frame, bounds, by)) };

  const [row, side] = hold;
  const pulled = moved(frame, by);
  const edges = overlap(
    {
      left: Math.min(pulled.left, frame.right - SMALLEST_FRAME),
      top: Math.min(pulled.top, frame.bottom - SMALLEST_FRAME),
      right: Math.max(pulled.right, frame.left + SMALLEST_FRAME),
      bottom: Math.max(pulled.bottom, frame.top + SMALLEST_FRAME),
    },
    bounds,
  );
  return { ...layout, frame: { ...frame, [row]: edges[row], [side]: edges[side] } };
}

const nearestToZero = (a: number, b: number) => clamp(0, Math.min(a, b), Math.max(a, b));

/** The photo stays still at `spot`. The frame grows and shrinks with it, and the stage's edges push it back and cut it. */
export function zoomAt(layout: Layout, wishedFactor: number, spot: Point): Layout {
  const { room } = layout;
  const zoom = clamp(zoomOf(layout) * wishedFactor, 1, MAX_ZOOM);
  const factor = zoom / zoomOf(layout);
  const { left, top, right, bottom } = overlap(layout.picture, room);
  const focus = { x: clamp(spot.x, left, right), y: clamp(spot.y, top, bottom) };
  const picture = scaled(layout.picture, factor, focus);
  const frame = scaled(layout.frame, factor, focus);
  const seen = overlap(picture, room);
  const push = {
    x: nearestToZero(seen.left - frame.left, seen.right - frame.right),
    y: nearestToZero(seen.top - frame.top, seen.bottom - frame.bottom),
  };
  const zoomed = { room, picture, frame: overlap(moved(frame, push), seen) };
  return zoom < 1.001 ? moveBoth(zoomed, between(centreOf(picture), centreOf(room))) : zoomed;
}

/** Brings the frame to the middle of the stage, and zooms there. */
export function zoomOnFrame(layout: Layout, factor: number): Layout {
  const middle = centreOf(layout.room);
  return zoomAt(moveBoth(layout, between(centreOf(layout.frame), middle)), factor, middle);
}
