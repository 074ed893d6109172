import type { Person } from '@menu/contract';
import { capitaliseText, getFoodName, isAllergenCode, isDietCode, type DietItem } from '@menu/food';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';

export interface ProfileWording {
  getPersonName(person: Person): string;
  getItemName(item: DietItem): string;
  /** What the item excludes: "Animal products" for a vegan diet, and otherwise the item's name. */
  getExcludedFoodName(item: DietItem): string;
  /** Joins distinct `names` with the language's list separator. */
  joinNames(names: readonly string[]): string;
}

export function useProfileWording(): ProfileWording {
  const { t } = useTranslation(['profile', 'common']);
  const language = useLanguage();

  return useMemo(() => {
    function getName(item: DietItem, dietKey: 'diets' | 'excludedByDiet'): string {
      if (item.dietCode && isDietCode(item.dietCode)) return t(`${dietKey}.${item.dietCode}`);
      if (item.allergenCode && isAllergenCode(item.allergenCode)) return t(`allergens.${item.allergenCode}`);
      const foodName = item.foodId && getFoodName(item.foodId, language);
      return foodName ? capitaliseText(foodName, language) : item.label;
    }

    return {
      getPersonName: (person) => person.name || t('me'),
      getItemName: (item) => getName(item, 'diets'),
      getExcludedFoodName: (item) => getName(item, 'excludedByDiet'),
      joinNames: (names) => [...new Set(names)].join(t('common:listSeparator')),
    };
  }, [language, t]);
}
