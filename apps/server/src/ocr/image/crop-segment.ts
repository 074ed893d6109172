import { getHeight, getWidth } from '../layout/box';
import type { TextSegment } from '../layout/find-text-segments';
import { createPipeline, WHITE, type GreyImage } from './grey-image';

const BORDER_PIXELS = 12;
/** In segment heights. Accents and punctuation are too small to belong to a segment, and lie in these margins. */
const MARGINS = { top: 0.28, bottom: 0.2, side: 0.45 };

/** Returns a PNG of one segment, level, and with its text `scaledTextHeight` pixels high. */
export function cropSegment(
  image: GreyImage,
  segment: TextSegment,
  scaledTextHeight: number,
): Promise<Buffer> {
  const textHeight = getHeight(segment);
  const left = Math.max(0, segment.left - Math.round(MARGINS.side * textHeight));
  const top = segment.top - Math.round(MARGINS.top * textHeight);
  const width = Math.min(image.width - left, getWidth(segment) + Math.round(2 * MARGINS.side * textHeight));
  const height = Math.round((1 + MARGINS.top + MARGINS.bottom) * textHeight);

  const pixels = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const columnTop = top + Math.round(segment.slope * (x - width / 2));
    for (let y = 0; y < height; y++) {
      pixels[y * width + x] = image.pixels[(columnTop + y) * image.width + left + x] ?? WHITE;
    }
  }
  return createPipeline({ pixels, width, height })
    .resize({ height: Math.round((height * scaledTextHeight) / textHeight) })
    .extend({
      top: BORDER_PIXELS,
      bottom: BORDER_PIXELS,
      left: BORDER_PIXELS,
      right: BORDER_PIXELS,
      background: 'white',
    })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}
