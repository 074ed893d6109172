import type { i18n } from 'i18next';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui';
import type { PaperMenuDraft } from './build-paper-menu';
import { PasteTextScreen } from './paste-text-screen';
import { PhotosScreen } from './photos-screen';
import { ReviewScreen } from './review-screen';

export { PaperMenuHeader } from './paper-menu-header';

export type PaperMenuRoutes = {
  PaperMenuPhotos: undefined;
  PaperMenuText: undefined;
  /** With `menuId`, the draft replaces that saved menu. */
  PaperMenuReview: { draft: PaperMenuDraft; menuId?: string };
};

/** The `Stack.Screen` elements of paper menus. */
export function renderPaperMenuScreens(i18n: i18n): ReactNode {
  const t = i18n.getFixedT(null, 'paper');
  return (
    <>
      <Stack.Screen name="PaperMenuPhotos" component={PhotosScreen} options={{ title: t('title') }} />
      <Stack.Screen name="PaperMenuText" component={PasteTextScreen} options={{ title: t('text.title') }} />
      <Stack.Screen name="PaperMenuReview" component={ReviewScreen} options={{ title: t('review.title') }} />
    </>
  );
}

/** A secondary button, shown in Home's footer and in the Scanner after a foreign code. */
export function PaperMenuButton(): ReactNode {
  const { t } = useTranslation('paper');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon={ScrollText}
      label={t('title')}
      onPress={() => navigation.navigate('PaperMenuPhotos')}
    />
  );
}
