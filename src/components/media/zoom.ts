export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A picture's scale, and its shift from the centre of its frame. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const CLOSE_UP: Zoom = { scale: 2.5, x: 0, y: 0 };
const MAX_SCALE = 5;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));
const middle = ([a, b = a]: Point[]): Point => ({ x: (a!.x + b!.x) / 2, y: (a!.y + b!.y) / 2 });
const spread = ([a, b]: Point[]) => (a && b ? Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)) : 1);

/** The zoom after one or two fingers moved from `from` to `to`. */
export function follow(start: Zoom, from: Point[], to: Point[], { width, height }: Size): Zoom {
  const scale = clamp((start.scale * spread(to)) / spread(from), 1, MAX_SCALE);
  const shift = (axis: keyof Point, length: number) => {
    const room = (length * (scale - 1)) / 2;
    return clamp((start[axis] * scale) / start.scale + middle(to)[axis] - middle(from)[axis], -room, room);
  };
  return { scale, x: shift('x', width), y: shift('y', height) };
}
