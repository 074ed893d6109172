import type { AllergenCode } from '@menu/food';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_STROKE_WIDTH } from './icon';
import { getColor, useTheme, type ColorName } from './theme';

/** SVG path data on a 24 × 24 grid. */
const PATHS_BY_ALLERGEN: Record<AllergenCode, readonly string[]> = {
  gluten: [
    'M12 22V8M12 8c-2.5-1.5-2.5-4.5 0-6 2.5 1.5 2.5 4.5 0 6Z',
    'M12 13.5c-3.5 0-5.5-2-5.5-5 3.5 0 5.5 2 5.5 5Zm0 0c3.5 0 5.5-2 5.5-5-3.5 0-5.5 2-5.5 5Z',
    'M12 19.5c-3.5 0-5.5-2-5.5-5 3.5 0 5.5 2 5.5 5Zm0 0c3.5 0 5.5-2 5.5-5-3.5 0-5.5 2-5.5 5Z',
  ],
  peanuts: [
    'M11.6 6.8a4.8 4.8 0 1 1 5.6 5.6c-2.2.4-3.4 1.7-3.8 4.2a5.2 5.2 0 1 1-6-6c2.5-.4 3.8-1.6 4.2-3.8Z',
    'M15.5 6.5h.01M17.5 8.7h.01M6.5 15h.01M9.7 14.5h.01M8.5 17.8h.01',
  ],
  tree_nuts: [
    'M4 11c0-3.5 3.5-6 8-6s8 2.5 8 6ZM12 5c0-1.5.5-2.5 1.5-3',
    'M5.5 11c0 5 2 9 6.5 11 4.5-2 6.5-6 6.5-11M9 14c.2 1.4.7 2.5 1.5 3.5',
  ],
  milk: ['M9 2h6v4l3 4v10a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V10l3-4ZM9 5h6', 'M6 14.5c4-2.5 8 2.5 12 0'],
  eggs: [
    'M12 2.5c-4 0-7.5 6.5-7.5 11.5a7.5 7.5 0 0 0 15 0c0-5-3.5-11.5-7.5-11.5Z',
    'M8 14.5a4 4 0 0 0 3 3.5',
  ],
  crustaceans: [
    'M6.5 15c0-2.3 2.4-4 5.5-4s5.5 1.7 5.5 4-2.4 4-5.5 4-5.5-1.7-5.5-4ZM10.5 11V9M13.5 11V9',
    'M7.5 12.5 5.5 9.5C2 8.5 2 4.5 4.5 3l1 3L8 4c1 2.5 0 5-2.5 5.5',
    'M16.5 12.5l2-3C22 8.5 22 4.5 19.5 3l-1 3L16 4c-1 2.5 0 5 2.5 5.5',
    'M6.5 15l-4 1M8 18l-3.5 3M17.5 15l4 1M16 18l3.5 3',
  ],
  fish: [
    'M22 12c-2 4-5 6-8.5 6S8 15.5 6.5 13.5L2 17V7l4.5 3.5C8 8.5 10 6 13.5 6S20 8 22 12Z',
    'M17.5 11h.01M14 9c-1 2-1 4 0 6',
  ],
  soy: [
    'M20 4c1 3 0 6-2.5 7 0 3-2 5-5 5-1 3.5-5.5 5-9.5 4.5C3 16 4 13 7.5 12c0-3 2-5 5-5C14 4 17 3 20 4Zm0 0 1.5-2',
    'M7.5 16.5l.8-.7M12 12l.8-.7M16 7.8l.7-.6',
  ],
  sesame: [
    'M12 2.5c2 2.5 3 4.2 3 5.7a3 3 0 0 1-6 0c0-1.5 1-3.2 3-5.7Z',
    'M6 12.5c2 2.5 3 4.2 3 5.7a3 3 0 0 1-6 0c0-1.5 1-3.2 3-5.7Z',
    'M18 12.5c2 2.5 3 4.2 3 5.7a3 3 0 0 1-6 0c0-1.5 1-3.2 3-5.7Z',
  ],
  celery: [
    'M7 10.5C3 10.5 3 5 7.5 5 8 1 16 1 16.5 5 21 5 21 10.5 17 10.5c-1.5 0-2.5-.5-3-1.5-1 1.2-3 1.2-4 0-.5 1-1.5 1.5-3 1.5Z',
    'M7 10.5c1.5 3 1 6 1 8.5 0 4 8 4 8 0 0-2.5-.5-5.5 1-8.5M12 13v8.5',
  ],
  mustard: [
    'M12 2l1.5 5h-3ZM9 7h6v3H9ZM9 10h6a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2Z',
    'M10 16.5c1.3-3 2.7 2 4-1',
  ],
  lupin: [
    'M12 22V6M10 4a2 2 0 1 0 4 0 2 2 0 0 0-4 0ZM12 12l-2-1M12 12l2-1M12 18.5 8.5 17M12 18.5l3.5-1.5',
    'M6.2 9.7a2 2 0 1 0 4 0 2 2 0 0 0-4 0ZM13.8 9.7a2 2 0 1 0 4 0 2 2 0 0 0-4 0Z',
    'M3.8 16.3a2.3 2.3 0 1 0 4.6 0 2.3 2.3 0 0 0-4.6 0ZM15.6 16.3a2.3 2.3 0 1 0 4.6 0 2.3 2.3 0 0 0-4.6 0Z',
  ],
  molluscs: [
    'M9 18 2.5 11C3 6.5 7 3.5 12 3.5s9 3 9.5 7.5L15 18l1 3H8Z',
    'M12 3.5V17M6.5 5.2 10 15.5M17.5 5.2 14 15.5',
  ],
  sulphites: ['M7.5 2h9c1 3 1.5 5 1.5 7a6 6 0 0 1-12 0c0-2 .5-4 1.5-7ZM6 8.5h12', 'M12 15v7M8 22h8'],
};

interface AllergenIconProps {
  code: AllergenCode;
  size?: number;
  color?: ColorName;
}

export function getAllergenIconPath(code: AllergenCode): string {
  return PATHS_BY_ALLERGEN[code].join('');
}

export const AllergenIcon = memo(function AllergenIcon({
  code,
  size = 24,
  color = 'primary',
}: AllergenIconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={getAllergenIconPath(code)}
          fill="none"
          stroke={getColor(theme, color)}
          strokeWidth={ICON_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
