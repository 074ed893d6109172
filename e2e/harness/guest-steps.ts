import { capitaliseText, getFoodName, isAllergenCode, resolveLanguage } from '@menu/food';
import type { PreviewPage } from './preview-page';

export function getFoodLabel({ i18n }: PreviewPage, foodId: string): string {
  if (isAllergenCode(foodId)) return i18n.t(`allergens.${foodId}`, { ns: 'profile' });
  const language = resolveLanguage(i18n.language) ?? 'en';
  return capitaliseText(getFoodName(foodId, language) ?? foodId, language);
}

/** Selects allergens in the open profile editor, and saves. */
export async function saveAllergens(app: PreviewPage, allergenCodes: string[]): Promise<void> {
  for (const code of allergenCodes) await app.pressControl('checkbox', getFoodLabel(app, code));
  await app.pressButton(app.i18n.t('actions.save'));
}

/** From Onboarding to Home. */
export async function continueAsGuest(app: PreviewPage, allergenCodes: string[] = []): Promise<void> {
  await app.pressButton(app.i18n.t('onboarding.continueAsGuest', { ns: 'home' }));
  await saveAllergens(app, allergenCodes);
  await app.waitForText(app.i18n.t('scanMenu', { ns: 'home' }));
}
