import { isOcrLanguage } from '@menu/contract';
import type { LanguageCode } from '@menu/food';
import { classifyLines, PAPER_MENU_LIMITS } from '@menu/paper-menu';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { Banner, Button, EmptyState, ErrorBanner, ListRow, Screen, useUnsavedChangesGuard } from '../../ui';
import { createDraft } from './build-paper-menu';
import { MenuLanguageButton } from './menu-language-button';
import { MenuLanguageRow } from './menu-language-row';
import { PhotoPageRow } from './photo-page-row';
import type { MenuPhoto } from './services';
import { usePhotoPages } from './use-photo-pages';

export function PhotosScreen({ navigation }: ScreenProps<'PaperMenuPhotos'>): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  const { paperMenu, system } = useServices();
  const isOnline = useIsOnline();
  const { pages, language, selectLanguage, addPhotos, removePhoto } = usePhotoPages();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const hasPages = pages.length > 0;
  const remainingPageCount = PAPER_MENU_LIMITS.pageCount - pages.length;
  const needsLanguage = isOnline && language === undefined;
  const isLanguageUnsupported = language !== undefined && !isOcrLanguage(language);
  const arePhotosAvailable = isOnline && !isLanguageUnsupported && remainingPageCount > 0;
  const canAddPhotos = arePhotosAvailable && !needsLanguage;
  // Only while focused: saving the menu closes this screen from the one above it.
  useUnsavedChangesGuard(useIsFocused() && hasPages);

  async function pickPhotos(source: 'camera' | 'gallery'): Promise<MenuPhoto[]> {
    if (source === 'gallery') return paperMenu.choosePhotos(remainingPageCount);
    const isGranted = await paperMenu.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? paperMenu.takePhoto() : [];
  }
  const picker = useMutation({ mutationFn: pickPhotos, onSuccess: addPhotos, gcTime: 0 });

  function openReview(menuLanguage: LanguageCode): void {
    // Each page is classified alone, because its spacing and type sizes are measured against itself.
    const lines = pages.flatMap(({ linesQuery }) => classifyLines(linesQuery.data ?? [], menuLanguage));
    navigation.navigate('PaperMenuReview', { draft: createDraft(lines, menuLanguage) });
  }

  function openPasteText(): void {
    navigation.navigate('PaperMenuText');
  }

  const footer = (
    <>
      {needsLanguage && <MenuLanguageButton onSelect={selectLanguage} />}
      {canAddPhotos && (
        <Button
          variant={hasPages ? 'secondary' : 'primary'}
          icon={Camera}
          label={t('photos.take')}
          isLoading={picker.isPending}
          onPress={() => picker.mutate('camera')}
        />
      )}
      {!arePhotosAvailable && (
        <Button
          variant={hasPages ? 'secondary' : 'primary'}
          icon={ClipboardPaste}
          label={t('text.title')}
          onPress={openPasteText}
        />
      )}
      {hasPages && language !== undefined && (
        <Button
          label={t('review.title')}
          isDisabled={!pages.every(({ linesQuery }) => linesQuery.isSuccess)}
          onPress={() => openReview(language)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {!isOnline && <Banner tone="neutral" icon={WifiOff} message={t('photos.offline')} />}
      {isLanguageUnsupported && <Banner tone="neutral" message={t('photos.unsupportedLanguage')} />}
      {isCameraDenied && (
        <Banner
          tone="yellow"
          message={t('photos.cameraDenied')}
          action={{ label: t('common:camera.openSettings'), onPress: system.openSettings }}
        />
      )}
      {picker.isError && <ErrorBanner error={picker.error} />}
      {!hasPages && <EmptyState icon={ScrollText} title={t('photos.title')} message={t('photos.privacy')} />}
      <View>
        {pages.map((page, index) => (
          <PhotoPageRow
            key={page.photo.id}
            page={page}
            pageNumber={index + 1}
            onRemove={() => removePhoto(page.photo.id)}
          />
        ))}
        {!needsLanguage && <MenuLanguageRow value={language} onChange={selectLanguage} />}
        {canAddPhotos && (
          <ListRow icon={Images} title={t('photos.choose')} onPress={() => picker.mutate('gallery')} />
        )}
        {arePhotosAvailable && (
          <ListRow icon={ClipboardPaste} title={t('text.title')} onPress={openPasteText} />
        )}
      </View>
    </Screen>
  );
}
