import type { Translation } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';

/** Notes that are not part of the translation: what a named dish usually is, and what was left untranslated. */
export function TranslationNotes({ translation }: { translation: Translation }): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { isOriginal, recognisedFoods = [], glosses = [] } = translation;
  const notes = [
    ...(isOriginal ? [t('translation.untranslated')] : []),
    ...(recognisedFoods.length > 0
      ? [t('translation.recognised', { foods: recognisedFoods.join(t('common:listSeparator')) })]
      : []),
    ...glosses.map((gloss) => t('translation.gloss', gloss)),
  ];
  return (
    <>
      {[...new Set(notes)].map((note) => (
        <Text key={note} variant="caption" color="info">
          {note}
        </Text>
      ))}
    </>
  );
}
