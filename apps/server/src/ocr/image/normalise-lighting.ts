import { createPipeline, renderPipeline, WHITE, type GreyImage } from './grey-image';

const BACKGROUND_SIDE_LENGTH = 300;
/** In pixels of the reduced image: about three lines of text. */
const BACKGROUND_WINDOW_SIZE = 15;
/** Contrast above this fraction of the local maximum becomes black, which strengthens hairlines. */
const SATURATION_FRACTION = 0.8;
const CONTRAST_TILE_SIZE = 64;
/** Limits the amplification of areas without text, where there is only noise and the paper's texture. */
const MIN_FULL_CONTRAST = 0.35 * WHITE;

/** In a normalised image, a pixel below this value is ink. */
export const INK_THRESHOLD = 160;

function enlargeImage(image: GreyImage, { width, height }: GreyImage): Promise<GreyImage> {
  return renderPipeline(createPipeline(image).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Text deviates from its background in one direction only, which the third moment reveals. */
function hasLightText(image: GreyImage, background: GreyImage): boolean {
  return (
    image.pixels.reduce(
      (moment, value, index) => moment + (value - (background.pixels[index] ?? 0)) ** 3,
      0,
    ) > 0
  );
}

/** Moves the page's edge into the side that has less contrast with ink, so that the edge is not taken for ink. */
function widenInkColouredAreas({ pixels, width, height }: GreyImage, isInverted: boolean): GreyImage {
  const selectValue = isInverted ? Math.max : Math.min;
  const offsets = [0, -2, 2, -2 * width, 2 * width];
  return {
    width,
    height,
    pixels: pixels.map((value, index) =>
      selectValue(...offsets.map((offset) => pixels[index + offset] ?? value)),
    ),
  };
}

/** How far each pixel is from the background towards the colour of ink, from 0 to 255. */
async function measureContrast(image: GreyImage): Promise<GreyImage> {
  const reducedImage = await renderPipeline(
    createPipeline(image).resize(BACKGROUND_SIDE_LENGTH, BACKGROUND_SIDE_LENGTH, {
      fit: 'fill',
      kernel: 'nearest',
    }),
  );
  // A median removes the text and, unlike a blur, keeps the edges of shadows and of the page.
  const reducedBackground = await renderPipeline(createPipeline(reducedImage).median(BACKGROUND_WINDOW_SIZE));
  const isInverted = hasLightText(reducedImage, reducedBackground);
  const background = await enlargeImage(widenInkColouredAreas(reducedBackground, isInverted), image);

  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const backgroundValue = background.pixels[index] ?? 0;
    const difference = ((image.pixels[index] ?? 0) - backgroundValue) * (isInverted ? 1 : -1);
    const range = Math.max(isInverted ? WHITE - backgroundValue : backgroundValue, MIN_FULL_CONTRAST);
    if (difference > 0) pixels[index] = (WHITE * difference) / range;
  }
  return { ...image, pixels };
}

/** The contrast of ink near each pixel. A shadow or a lighter ink lowers it in one part of the page. */
function estimateFullContrast(contrast: GreyImage): Promise<GreyImage> {
  const width = Math.ceil(contrast.width / CONTRAST_TILE_SIZE);
  const height = Math.ceil(contrast.height / CONTRAST_TILE_SIZE);
  const pixels = new Uint8Array(width * height).fill(MIN_FULL_CONTRAST);
  for (let index = 0; index < contrast.pixels.length; index++) {
    const value = SATURATION_FRACTION * (contrast.pixels[index] ?? 0);
    if (value <= MIN_FULL_CONTRAST) continue;
    const tileX = Math.floor(((index % contrast.width) * width) / contrast.width);
    const tileIndex = Math.floor((index * height) / contrast.pixels.length) * width + tileX;
    pixels[tileIndex] = Math.max(pixels[tileIndex] ?? 0, value);
  }
  return enlargeImage({ pixels, width, height }, contrast);
}

/** Returns black text on white, whatever the shadows, the paper's colour and the polarity of the print. */
export async function normaliseLighting(image: GreyImage): Promise<GreyImage> {
  const contrast = await measureContrast(image);
  const fullContrast = await estimateFullContrast(contrast);
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const inkFraction = (contrast.pixels[index] ?? 0) / (fullContrast.pixels[index] ?? WHITE);
    if (inkFraction < 1) pixels[index] = WHITE * (1 - inkFraction);
  }
  return { ...image, pixels };
}
