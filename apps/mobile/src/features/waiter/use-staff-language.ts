import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { RECENT_MENUS_PAGE_SIZE, useRecentMenusQuery } from '../menu-cache/menu-queries';
import { useSettings, useUpdateSettings } from '../settings/use-settings';

/**
 * The language of a card that staff read. Without `initialLanguage` it is the language last chosen or that
 * of the last opened menu, whichever is more recent, and undefined when there is neither.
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
  const lastLanguage = isMenuMoreRecent ? lastMenu.staffLanguage : lastChoice?.language;
  return [selectedLanguage ?? lastLanguage, selectLanguage];
}
