import { hex as computeContrastRatio } from 'wcag-contrast';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  const pageFills = [colors.background, colors.surface];
  const allFills = [...pageFills, ...Object.values(tones).map(({ background }) => background)];
  const textPairs = [
    [colors.onPrimary, colors.primary],
    ...[colors.text, colors.muted, colors.primary].flatMap((color) => allFills.map((fill) => [color, fill])),
    ...Object.values(tones).flatMap(({ foreground }) => allFills.map((fill) => [foreground, fill])),
  ];

  test('every text colour meets WCAG AA on every fill', () => {
    expect(
      textPairs.filter(([color, fill]) => computeContrastRatio(color, fill) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  test.each(pageFills)('control outlines meet WCAG AA on %s', (fill) => {
    expect(computeContrastRatio(colors.outline, fill)).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });
});
