import { createPipeline, renderPipeline, type GreyImage } from './grey-image';
import { INK_THRESHOLD } from './normalise-lighting';

const MAX_TILT_DEGREES = 20;
const COARSE_STEP_DEGREES = 0.5;
const FINE_STEP_DEGREES = 0.05;
/** A prime, so that the samples form no vertical or horizontal grid. */
const SAMPLE_STRIDE = 13;
const ROW_HEIGHT = 4;

interface Point {
  x: number;
  y: number;
}

function sampleInk({ pixels, width }: GreyImage): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < pixels.length; index += SAMPLE_STRIDE) {
    if ((pixels[index] ?? 0) < INK_THRESHOLD) points.push({ x: index % width, y: Math.floor(index / width) });
  }
  return points;
}

/** The projection profile of the ink has its sharpest steps when it is taken along the lines of text. */
function scoreAngle(image: GreyImage, points: readonly Point[], degrees: number): number {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const rowCounts = new Int32Array(Math.ceil((image.height + 2 * image.width) / ROW_HEIGHT));
  for (const { x, y } of points) {
    const rowIndex = Math.floor((y - x * slope + image.width) / ROW_HEIGHT);
    rowCounts[rowIndex] = (rowCounts[rowIndex] ?? 0) + 1;
  }
  return rowCounts.reduce(
    (score, count, rowIndex) => score + (count - (rowCounts[rowIndex - 2] ?? 0)) ** 2,
    0,
  );
}

function findBestAngle(
  image: GreyImage,
  points: readonly Point[],
  centre: number,
  radius: number,
  step: number,
): number {
  let best = { degrees: centre, score: scoreAngle(image, points, centre) };
  for (let degrees = centre - radius; degrees <= centre + radius; degrees += step) {
    const score = scoreAngle(image, points, degrees);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

/** Rotates a normalised image so that its lines of text are horizontal. */
export function correctTilt(image: GreyImage): Promise<GreyImage> {
  const points = sampleInk(image);
  const coarseDegrees = findBestAngle(image, points, 0, MAX_TILT_DEGREES, COARSE_STEP_DEGREES);
  const degrees = findBestAngle(image, points, coarseDegrees, COARSE_STEP_DEGREES, FINE_STEP_DEGREES);
  return renderPipeline(createPipeline(image).rotate(-degrees, { background: 'white' }));
}
