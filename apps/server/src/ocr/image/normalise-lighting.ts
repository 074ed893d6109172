import { quantile } from 'simple-statistics';
import { createPipeline, renderPipeline, WHITE, type GreyImage } from './grey-image';

const BACKGROUND_SIDE_LENGTH = 300;
/** In pixels of the reduced image: about three lines of text. */
const BACKGROUND_WINDOW_SIZE = 15;
const SAMPLE_STRIDE = 97;
/** Differences from the background below this fraction are sensor noise or the paper's texture. */
const MIN_INK_CONTRAST = 0.12;
const MIN_FULL_CONTRAST = 0.3;

/** In a normalised image, a pixel below this value is ink. */
export const INK_THRESHOLD = 160;

/** A median removes the text and, unlike a blur, keeps the edges of shadows and of the page. */
async function estimateBackground(image: GreyImage): Promise<GreyImage> {
  const reduced = await renderPipeline(
    createPipeline(image).resize(BACKGROUND_SIDE_LENGTH, BACKGROUND_SIDE_LENGTH, {
      fit: 'fill',
      kernel: 'nearest',
    }),
  );
  const filtered = await renderPipeline(createPipeline(reduced).median(BACKGROUND_WINDOW_SIZE));
  return renderPipeline(
    createPipeline(filtered).resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }),
  );
}

/** Text deviates from its background in one direction only, which the third moment reveals. */
function hasLightText(image: GreyImage, background: GreyImage): boolean {
  let thirdMoment = 0;
  for (let index = 0; index < image.pixels.length; index += SAMPLE_STRIDE) {
    thirdMoment += ((image.pixels[index] ?? 0) - (background.pixels[index] ?? 0)) ** 3;
  }
  return thirdMoment > 0;
}

/** Returns black text on white, whatever the shadows, the paper's colour and the polarity of the print. */
export async function normaliseLighting(image: GreyImage): Promise<GreyImage> {
  const background = await estimateBackground(image);
  const isInverted = hasLightText(image, background);

  function getContrast(index: number): number {
    const backgroundValue = background.pixels[index] ?? 0;
    const difference = (image.pixels[index] ?? 0) - backgroundValue;
    // The floor on the divisor keeps noise in very dark or very bright areas from being amplified.
    return isInverted
      ? difference / Math.max(WHITE - backgroundValue, 96)
      : -difference / Math.max(backgroundValue, 96);
  }

  const inkContrasts = [MIN_FULL_CONTRAST];
  for (let index = 0; index < image.pixels.length; index += SAMPLE_STRIDE) {
    if (getContrast(index) > MIN_INK_CONTRAST) inkContrasts.push(getContrast(index));
  }
  const fullContrast = Math.max(quantile(inkContrasts, 0.85), MIN_FULL_CONTRAST);

  const pixels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = WHITE * (1 - getContrast(index) / fullContrast);
  }
  return { ...image, pixels: new Uint8Array(pixels.buffer) };
}
