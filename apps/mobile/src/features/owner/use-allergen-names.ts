import { capitaliseText, getFoodName } from '@menu/food';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';

/** Returns a function that lists allergens by name, in the display language. */
export function useAllergenNames(): (allergenCodes: readonly string[]) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (allergenCodes) =>
    allergenCodes
      .map((code) => capitaliseText(getFoodName(code, language) ?? code, language))
      .join(t('listSeparator'));
}
