import type { i18n } from 'i18next';
import type { ReactNode } from 'react';

export type OwnerRoutes = Record<never, never>;

/** The `Stack.Screen` elements of the owner's screens. */
export function renderOwnerScreens(_i18n: i18n): ReactNode {
  return null;
}

/** A list row, shown at the end of Onboarding and of Profile. */
export function OwnerEntryRow(): ReactNode {
  return null;
}
