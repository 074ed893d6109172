/** Pixel coordinates. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function mirrorBox<Item extends Box>(box: Item): Item {
  return { ...box, left: -box.right, right: -box.left };
}

export function getBoundingBox(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** The shared vertical extent as a fraction of the smaller height: at most 1, and negative for disjoint boxes. */
export function getVerticalOverlap(first: Box, second: Box): number {
  const sharedHeight = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return sharedHeight / Math.min(getHeight(first), getHeight(second));
}
