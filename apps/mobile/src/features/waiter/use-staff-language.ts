import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { RECENT_MENUS_PAGE_SIZE, useRecentMenusQuery } from '../menu-cache/menu-queries';
import { useSettings, useUpdateSettings } from '../settings/use-settings';
import { isLocationHintCurrent } from './location-hint';

/**
 * The language of a card that staff read. Without `initialLanguage` it is the language last chosen or that
 * of the last opened menu, whichever is more recent, and undefined when neither is current.
 */
export function useStaffLanguage(
  initialLanguage: string | undefined,
): [string | undefined, (language: string) => void] {
  const { clock } = useServices();
  const lastChoice = useSettings().staffLanguage;
  const lastMenu = useRecentMenusQuery(RECENT_MENUS_PAGE_SIZE).data?.[0];
  const updateSettings = useUpdateSettings();
  const [selectedLanguage, setSelectedLanguage] = useState(initialLanguage);

  function selectLanguage(language: string): void {
    setSelectedLanguage(language);
    updateSettings({ staffLanguage: { language, changedAt: clock.now() } }).catch(console.warn);
  }

  const isMenuMoreRecent = lastMenu && lastMenu.openedAt > (lastChoice?.changedAt ?? 0);
  const hint = isMenuMoreRecent
    ? { language: lastMenu.staffLanguage, changedAt: lastMenu.openedAt }
    : lastChoice;
  const lastLanguage = hint && isLocationHintCurrent(hint.changedAt, clock.now()) ? hint.language : undefined;
  return [selectedLanguage ?? lastLanguage, selectLanguage];
}
