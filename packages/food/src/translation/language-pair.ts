import type { LanguageCode } from '../languages';

export interface LanguagePair {
  from: LanguageCode;
  to: LanguageCode;
}
