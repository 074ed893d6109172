import { ALLERGEN_CODES, type AllergenCode, type LanguageCode } from '@menu/food';
import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguageOptions } from '../../../i18n/language-options';
import { useAppNavigation } from '../../../navigation/routes';
import { Column, EmptyState, ErrorState, LoadingState, Screen, SelectRow, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { OwnerList } from '../owner-list';
import { useDraftFooter } from '../publishing/use-draft-footer';
import { useAllergenNames } from '../use-allergen-names';
import { PreviewDishRow } from './preview-dish-row';
import { usePreviewQuery } from './use-preview-query';

export function MenuPreviewScreen(): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const navigation = useAppNavigation();
  const { sourceLanguages } = useDraft();
  const languageOptions = useLanguageOptions();
  const listAllergenNames = useAllergenNames();
  const [language, setLanguage] = useState<LanguageCode>(sourceLanguages[0] === 'en' ? 'fr' : 'en');
  const [allergenCode, setAllergenCode] = useState<AllergenCode>('gluten');
  const { data: preview, error, refetch } = usePreviewQuery(language);
  const footer = useDraftFooter();
  const dishes = preview?.dishes ?? [];

  function openDish(dishId: string): void {
    if (preview?.translationLanguage) navigation.navigate('DishTranslation', { dishId, language });
    else navigation.navigate('DishEditor', { dishId });
  }

  function renderPlaceholder(): ReactElement {
    if (preview) return <EmptyState icon={BookOpen} title={t('menu.empty')} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  const header = (
    <Column>
      <View>
        <SelectRow
          icon={Languages}
          label={t('common:language')}
          options={languageOptions}
          value={language}
          onChange={setLanguage}
        />
        <SelectRow
          icon={UserRound}
          label={t('preview.allergy')}
          options={ALLERGEN_CODES.map((code) => ({ value: code, label: listAllergenNames([code]) }))}
          value={allergenCode}
          onChange={setAllergenCode}
        />
      </View>
      <Text variant="caption" color="muted">
        {t('preview.hint')}
      </Text>
    </Column>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <OwnerList
        data={dishes}
        keyExtractor={(dish) => dish.id}
        renderItem={({ item: dish, index }) => (
          <PreviewDishRow
            dish={dish}
            language={language}
            allergenCode={allergenCode}
            startsSection={dish.section !== dishes[index - 1]?.section}
            onPress={() => openDish(dish.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
