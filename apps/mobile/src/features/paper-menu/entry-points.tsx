import type { i18n } from 'i18next';
import type { ReactNode } from 'react';

export type PaperMenuRoutes = Record<never, never>;

/** The `Stack.Screen` elements of paper menus. */
export function renderPaperMenuScreens(_i18n: i18n): ReactNode {
  return null;
}

/** A secondary button, shown in Home's footer and in the Scanner after a foreign code. */
export function PaperMenuButton(): ReactNode {
  return null;
}

/** Shown above the dishes of a paper menu. */
export function PaperMenuHeader(_props: { menuId: string }): ReactNode {
  return null;
}
