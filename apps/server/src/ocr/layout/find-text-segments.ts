import { linearRegression, quantile } from 'simple-statistics';
import { PhotoError } from '../photo-error';
import { getBoundingBox, getHeight, getVerticalOverlap, getWidth, type Box } from './box';

const MIN_GLYPH_HEIGHT_PIXELS = 8;
const MAX_GLYPH_COUNT = 12_000;
const MAX_SEGMENT_COUNT = 500;
/** The glyphs at the end of a run that give its height there. */
const TAIL_GLYPH_COUNT = 10;
const MIN_VERTICAL_OVERLAP = 0.5;
/** In line heights: more than a space, and less than the gap before a price or another column. */
const MAX_GLYPH_GAP = 1.3;
const MIN_ASPECT_RATIO_FOR_SLOPE = 12;

/** Text on one line without a wide gap: a dish's name, one line of a description, or a price. */
export interface TextSegment extends Box {
  /** Perspective leaves a slope after the page is levelled. `top` and `bottom` hold at the horizontal centre. */
  slope: number;
}

interface GlyphRun {
  glyphs: Box[];
  head: Box;
  tail: Box;
}

function createRun(glyphs: Box[]): GlyphRun {
  return {
    glyphs,
    head: getBoundingBox(glyphs.slice(0, TAIL_GLYPH_COUNT)),
    tail: getBoundingBox(glyphs.slice(-TAIL_GLYPH_COUNT)),
  };
}

/** Excludes dots, which removes dot leaders, and rules, frames and pictures. */
function isGlyph(component: Box, textHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  const isDot = Math.max(width, height) < 0.4 * textHeight;
  const isRule =
    (height < 0.4 * textHeight && width > 2 * textHeight) || (height > 2 * textHeight && height > 12 * width);
  return !isDot && !isRule && height < 6 * textHeight;
}

function canAppendRun(tail: Box, head: Box, textHeight: number): boolean {
  const lineHeight = Math.max(getHeight(tail), getHeight(head), textHeight);
  return (
    head.left - tail.right < MAX_GLYPH_GAP * lineHeight &&
    getVerticalOverlap(tail, head) >= MIN_VERTICAL_OVERLAP
  );
}

function joinRuns(runs: readonly GlyphRun[], textHeight: number): GlyphRun[] {
  const joinedRuns: GlyphRun[] = [];
  for (const run of runs.toSorted((first, second) => first.head.left - second.head.left)) {
    const [precedingRun] = joinedRuns
      .filter(({ tail }) => canAppendRun(tail, run.head, textHeight))
      .sort(
        (first, second) =>
          getVerticalOverlap(second.tail, run.head) - getVerticalOverlap(first.tail, run.head),
      );
    if (precedingRun) {
      const glyphs = [...precedingRun.glyphs, ...run.glyphs].sort(
        (first, second) => first.left - second.left,
      );
      joinedRuns[joinedRuns.indexOf(precedingRun)] = createRun(glyphs);
    } else {
      joinedRuns.push(run);
    }
  }
  return joinedRuns;
}

function createSegment({ glyphs }: GlyphRun): TextSegment {
  const box = getBoundingBox(glyphs);
  const levelSegment = { ...box, slope: 0 };
  if (getWidth(box) < MIN_ASPECT_RATIO_FOR_SLOPE * getHeight(box)) return levelSegment;

  const getOffset = (glyph: Box): number => (glyph.left + glyph.right - box.left - box.right) / 2;
  const { m: slope } = linearRegression(glyphs.map((glyph) => [getOffset(glyph), glyph.bottom]));
  const shearedBox = getBoundingBox(
    glyphs.map((glyph) => {
      const shift = Math.round(slope * getOffset(glyph));
      return { ...glyph, top: glyph.top - shift, bottom: glyph.bottom - shift };
    }),
  );
  return getHeight(shearedBox) < getHeight(box) - 2 ? { ...shearedBox, slope } : levelSegment;
}

function assertDensity(count: number, maxCount: number): void {
  if (count > maxCount) throw new PhotoError('photo_too_dense', 'The photo has more text than one page');
}

/** Groups the components of a levelled image into segments of text. */
export function findTextSegments(components: readonly Box[]): TextSegment[] {
  const heights = components.map(getHeight).filter((height) => height >= MIN_GLYPH_HEIGHT_PIXELS);
  if (heights.length === 0) return [];
  const textHeight = quantile(heights, 0.7);
  const glyphs = components.filter((component) => isGlyph(component, textHeight));
  assertDensity(glyphs.length, MAX_GLYPH_COUNT);

  // The second pass joins the runs that began at separate strokes or accents of one character.
  const runs = joinRuns(
    joinRuns(
      glyphs.map((glyph) => createRun([glyph])),
      textHeight,
    ),
    textHeight,
  );
  const segments = runs
    .map(createSegment)
    .filter(
      (segment) => getHeight(segment) >= 0.5 * textHeight && getWidth(segment) >= 0.3 * getHeight(segment),
    );
  assertDensity(segments.length, MAX_SEGMENT_COUNT);
  return segments;
}
