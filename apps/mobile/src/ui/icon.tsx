import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDirection } from './direction';
import { getColor, useTheme, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export const ICON_STROKE_WIDTH = 1.75;

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'primary',
  isDirectional,
}: IconProps): ReactElement {
  const theme = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={getColor(theme, color)} strokeWidth={size < 20 ? 2.25 : ICON_STROKE_WIDTH} />
    </View>
  );
});
