import {
  normaliseDeclaration,
  type DeclaredAllergens,
  type DishReview,
  type DraftDish,
} from '@menu/contract';
import type { AllergenCode } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ChoiceRow, Section } from '../../../ui';
import { useAllergenNames } from '../use-allergen-names';
import { AllergenChips } from './allergen-chips';

interface DeclarationSectionProps {
  dish: DraftDish;
  review: DishReview;
  onChange: (declaration: DeclaredAllergens) => void;
  onConfirmedChange: (isConfirmed: boolean) => void;
}

export function DeclarationSection({
  dish,
  review,
  onChange,
  onConfirmedChange,
}: DeclarationSectionProps): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const listAllergenNames = useAllergenNames();

  function toggleAllergen(list: keyof DeclaredAllergens, code: AllergenCode, isChecked: boolean): void {
    const declaration = {
      contains: dish.contains.filter((other) => other !== code),
      mayContain: dish.mayContain.filter((other) => other !== code),
    };
    if (isChecked) declaration[list].push(code);
    onChange(normaliseDeclaration(declaration.contains, declaration.mayContain));
  }

  function declareFoundAllergens(): void {
    onChange(normaliseDeclaration([...dish.contains, ...review.found], dish.mayContain));
  }

  return (
    <Section title={t('dish.declaration')} gap="md">
      <AllergenChips
        label={t('fields.contains')}
        checkedCodes={dish.contains}
        onToggle={(code, isChecked) => toggleAllergen('contains', code, isChecked)}
      />
      <AllergenChips
        label={t('fields.mayContain')}
        checkedCodes={dish.mayContain}
        onToggle={(code, isChecked) => toggleAllergen('mayContain', code, isChecked)}
      />
      <ChoiceRow
        title={t('dish.confirm')}
        subtitle={t('dish.confirmHint')}
        isChecked={dish.isConfirmed}
        onPress={() => onConfirmedChange(!dish.isConfirmed)}
      />
      {review.contradicted.length > 0 && (
        <Banner
          tone="red"
          title={listAllergenNames(review.contradicted)}
          message={t('dish.contradiction')}
          action={{ label: t('common:actions.add'), onPress: declareFoundAllergens }}
        />
      )}
    </Section>
  );
}
