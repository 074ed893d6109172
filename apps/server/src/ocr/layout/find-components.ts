import { WHITE, type GreyImage } from '../image/grey-image';
import { INK_THRESHOLD } from '../image/normalise-lighting';
import type { Box } from './box';

/** Flood-fills the component at `startIndex` with white and returns its bounding box. */
function eraseComponent({ pixels, width }: GreyImage, startIndex: number): Box {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const pendingIndexes = [startIndex];
  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    if ((pixels[index] ?? WHITE) >= INK_THRESHOLD) continue;
    pixels[index] = WHITE;
    const x = index % width;
    const y = Math.floor(index / width);
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
    pendingIndexes.push(index - width, index + width);
    if (x > 0) pendingIndexes.push(index - 1);
    if (x < width - 1) pendingIndexes.push(index + 1);
  }
  return box;
}

/** Returns the bounding box of each connected component of ink in a normalised image. */
export function findComponents(image: GreyImage): Box[] {
  const pixels = new Uint8Array(image.pixels);
  const components: Box[] = [];
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? WHITE) < INK_THRESHOLD)
      components.push(eraseComponent({ ...image, pixels }, index));
  }
  return components;
}
