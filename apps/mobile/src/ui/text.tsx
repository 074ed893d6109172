import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from './direction';
import { getColor, TYPOGRAPHY, useTheme, type ColorName } from './theme';

/** Body text can triple with the system's font size. Headings stop sooner, so that a word fits a line. */
const MAX_SCALED_FONT_SIZE = 48;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const writingDirection = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: getColor(theme, color), writingDirection, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
