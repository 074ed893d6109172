import { linearRegression, quantile } from 'simple-statistics';
import { PhotoError } from '../photo-error';
import { getBoundingBox, getHeight, getVerticalOverlap, getWidth, type Box } from './box';

const MIN_GLYPH_HEIGHT_PIXELS = 8;
/** In text heights. */
const MAX_DOT_SIZE = 0.4;
const MAX_COMPONENT_COUNT = 25_000;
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
  const isDot = Math.max(width, height) < MAX_DOT_SIZE * textHeight;
  const isRule =
    (height < MAX_DOT_SIZE * textHeight && width > 2 * textHeight) ||
    (height > 2 * textHeight && height > 12 * width);
  return !isDot && !isRule && height < 6 * textHeight;
}

/** Blur fuses a leader's dots into dashes. Unlike a hyphen or 一, such a dash has other low marks beside it. */
function isLeaderDash(component: Box, lowComponents: readonly Box[], textHeight: number): boolean {
  const neighbours = lowComponents.filter(
    (other) =>
      other !== component &&
      other.left < component.right + textHeight &&
      other.right > component.left - textHeight &&
      getVerticalOverlap(other, component) >= MIN_VERTICAL_OVERLAP,
  );
  return neighbours.length >= 2;
}

function selectGlyphs(components: readonly Box[], textHeight: number): Box[] {
  const isLow = (component: Box): boolean => getHeight(component) < MAX_DOT_SIZE * textHeight;
  const candidates = components.filter((component) => isGlyph(component, textHeight));
  const lowComponents = components.filter(isLow);
  return candidates.filter((glyph) => !isLow(glyph) || !isLeaderDash(glyph, lowComponents, textHeight));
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

function assertDensity(elementName: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new PhotoError(
      'photo_too_dense',
      `photo must have at most ${maxCount} ${elementName}, found ${count}`,
    );
  }
}

/** Groups the components of a levelled image into segments of text. */
export function findTextSegments(components: readonly Box[]): TextSegment[] {
  assertDensity('connected components', components.length, MAX_COMPONENT_COUNT);
  const heights = components.map(getHeight).filter((height) => height >= MIN_GLYPH_HEIGHT_PIXELS);
  if (heights.length === 0) return [];
  const textHeight = quantile(heights, 0.7);
  const glyphs = selectGlyphs(components, textHeight);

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
  assertDensity('text segments', segments.length, MAX_SEGMENT_COUNT);
  return segments;
}
