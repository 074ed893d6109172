import { isRightToLeft } from '@menu/food';
import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Lays out its children in the direction of `language`, which can differ from the display language. */
export function LanguageView({ language, style, ...props }: ViewProps & { language: string }): ReactElement {
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  return (
    <DirectionContext value={direction}>
      <View {...props} style={[{ direction }, style]} />
    </DirectionContext>
  );
}
