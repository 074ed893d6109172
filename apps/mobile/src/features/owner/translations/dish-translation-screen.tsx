import { findCorrection, type MenuDish } from '@menu/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { ListRow, Screen, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { useDraftFooter } from '../publishing/use-draft-footer';
import { QueryBoundary } from '../query-boundary';
import { CorrectionSheet } from './correction-sheet';
import { usePreviewQuery } from './use-preview-query';

interface TranslatedText {
  sourceText: string;
  text: string;
}

function listTranslatedTexts({ translation, ...dish }: MenuDish): TranslatedText[] {
  const fields = ['name', 'description', 'section'] as const;
  const textsBySource = new Map([
    ...fields.map((field) => [dish[field], translation?.[field].text] as const),
    ...dish.ingredients.map(
      (ingredient, index) => [ingredient, translation?.ingredients[index]?.text] as const,
    ),
  ]);
  textsBySource.delete('');
  return [...textsBySource].map(([sourceText, text = sourceText]) => ({ sourceText, text }));
}

export function DishTranslationScreen({ route }: ScreenProps<'DishTranslation'>): ReactElement {
  const { dishId, language } = route.params;
  const { t } = useTranslation('owner');
  const { menu } = useDraft();
  const previewQuery = usePreviewQuery(language);
  const footer = useDraftFooter();
  const [editedText, setEditedText] = useState<TranslatedText>();

  return (
    <QueryBoundary query={previewQuery}>
      {({ dishes }) => (
        <Screen footer={footer}>
          <Text color="muted">{t('preview.correctionHint')}</Text>
          <View>
            {dishes
              .filter(({ id }) => id === dishId)
              .flatMap(listTranslatedTexts)
              .map(({ sourceText, text }) => (
                <ListRow
                  key={sourceText}
                  icon={Pencil}
                  title={text}
                  subtitle={sourceText}
                  value={findCorrection(menu.corrections, language, sourceText) && t('preview.corrected')}
                  onPress={() => setEditedText({ sourceText, text })}
                />
              ))}
          </View>
          {editedText && (
            <CorrectionSheet
              translation={{ ...editedText, language }}
              onClose={() => setEditedText(undefined)}
            />
          )}
        </Screen>
      )}
    </QueryBoundary>
  );
}
