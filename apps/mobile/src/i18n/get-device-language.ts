import { resolveLanguage, type LanguageCode } from '@menu/food';
import type { Localization } from '../services/app-services';

export function getDeviceLanguage(localization: Localization): LanguageCode {
  return localization.listLanguageTags().map(resolveLanguage).find(Boolean) ?? 'en';
}
