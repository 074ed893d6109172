import { findComponent, type DishReview, type DraftDish } from '@menu/contract';
import { listUsedComponents } from '@menu/food';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { ComponentSheet } from '../kitchen/component-sheet';
import { AllergenFindings } from './allergen-findings';

/** The allergens that the lexicon finds, its open questions, and the components that answer earlier ones. */
export function DishFindings({ dish, review }: { dish: DraftDish; review: DishReview }): ReactElement {
  const { t } = useTranslation('owner');
  const { menu } = useDraft();
  const [componentName, setComponentName] = useState<string>();
  const quotes = review.openQuestions.flatMap(({ quote }) => quote ?? []);
  const usedComponents = listUsedComponents(dish, menu.components);

  return (
    <>
      <AllergenFindings review={review} />
      {quotes.length + usedComponents.length > 0 && (
        <View>
          {quotes.map((name) => (
            <ListRow
              key={name}
              icon={CircleQuestionMark}
              title={t('dish.question', { name })}
              subtitle={findComponent(menu.components, name) && t('dish.incompleteAnswer')}
              onPress={() => setComponentName(name)}
            />
          ))}
          {usedComponents.map(({ name, ingredients }) => (
            <ListRow
              key={name}
              icon={CookingPot}
              title={name}
              subtitle={ingredients.join(', ')}
              onPress={() => setComponentName(name)}
            />
          ))}
        </View>
      )}
      {componentName !== undefined && (
        <ComponentSheet name={componentName} onClose={() => setComponentName(undefined)} />
      )}
    </>
  );
}
