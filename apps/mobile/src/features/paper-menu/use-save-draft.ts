import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { useUnsavedChangesGuard } from '../../ui';
import { createPaperMenuId } from '../menu-cache/cached-menu';
import { useMenuCache } from '../menu-cache/use-menu-cache';
import { buildPaperMenu, translatePaperMenu, type PaperMenuDraft } from './build-paper-menu';

export interface DraftSaver {
  saveDraft(draft: PaperMenuDraft): void;
  /** Opens the copy in memory, which exists even when the save failed. */
  openMenu(): void;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Saves a draft as a new menu, or over `savedMenuId`, and then opens the menu. */
export function useSaveDraft(hasUnsavedChanges: boolean, savedMenuId?: string): DraftSaver {
  const { t } = useTranslation('paper');
  const { clock, createUuid } = useServices();
  const navigation = useAppNavigation();
  const menuCache = useMenuCache();
  const displayLanguage = useLanguage();
  const [menuId] = useState(() => savedMenuId ?? createPaperMenuId(createUuid()));
  const [isFinished, setIsFinished] = useState(false);
  const openMenu = (): void => setIsFinished(true);

  const { mutate, isPending, isError } = useMutation({
    async mutationFn(draft: PaperMenuDraft) {
      // Staff answers belong to a version, and dish ids change with the text.
      const version = ((await menuCache.loadMenu(menuId))?.version ?? 0) + 1;
      const restaurantName = draft.restaurantName.trim() || t('title');
      const menu = buildPaperMenu(
        { id: menuId, version, confirmedAt: clock.now() },
        { ...draft, restaurantName },
      );
      await menuCache.saveMenu(translatePaperMenu(menu, displayLanguage));
    },
    onSuccess: openMenu,
  });

  // Navigation is an effect, so that it follows the render in which the guard is released.
  useUnsavedChangesGuard(hasUnsavedChanges && !isFinished);
  useEffect(() => {
    if (!isFinished) return;
    if (savedMenuId) navigation.goBack();
    else navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Menu', params: { menuId } }] });
  }, [isFinished, menuId, navigation, savedMenuId]);

  return { saveDraft: mutate, openMenu, isSaving: isPending, hasSaveFailed: isError };
}
