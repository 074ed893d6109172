// prettier-ignore
export const LANGUAGE_CODES = [
  'en', 'fr', 'de', 'es', 'it', 'pt', 'nl', 'pl', 'cs', 'sv', 'da', 'fi', 'nb', 'el', 'tr',
  'ru', 'uk', 'ro', 'hu', 'hr', 'ja', 'zh', 'zh-Hant', 'ko', 'th', 'vi', 'id', 'ar', 'he', 'hi',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** The name of each language in that language. */
// prettier-ignore
export const LANGUAGE_ENDONYMS: Record<LanguageCode, string> = {
  en: 'English', fr: 'Français', de: 'Deutsch', es: 'Español', it: 'Italiano', pt: 'Português',
  nl: 'Nederlands', pl: 'Polski', cs: 'Čeština', sv: 'Svenska', da: 'Dansk', fi: 'Suomi', nb: 'Norsk',
  el: 'Ελληνικά', tr: 'Türkçe', ru: 'Русский', uk: 'Українська', ro: 'Română', hu: 'Magyar',
  hr: 'Hrvatski', ja: '日本語', zh: '简体中文', 'zh-Hant': '繁體中文', ko: '한국어', th: 'ไทย',
  vi: 'Tiếng Việt', id: 'Bahasa Indonesia', ar: 'العربية', he: 'עברית', hi: 'हिन्दी',
};

/** Macrolanguage and deprecated ISO 639-1 codes that devices still report. */
const LANGUAGE_ALIASES = new Map<string, LanguageCode>([
  ['no', 'nb'],
  ['nn', 'nb'],
  ['iw', 'he'],
  ['in', 'id'],
]);

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function isLanguageCode(value: string): value is LanguageCode {
  return LANGUAGE_CODES.some((code) => code === value);
}

/** Maps a BCP 47 tag such as `pt-BR` or `zh-TW` to a supported language, or to undefined. */
export function resolveLanguage(languageTag: string): LanguageCode | undefined {
  if (isLanguageCode(languageTag)) return languageTag;
  const [primarySubtag = '', secondSubtag = ''] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh' && TRADITIONAL_CHINESE_SUBTAGS.includes(secondSubtag)) return 'zh-Hant';
  return isLanguageCode(primarySubtag) ? primarySubtag : LANGUAGE_ALIASES.get(primarySubtag);
}

export function isRightToLeft(language: string): boolean {
  return language === 'ar' || language === 'he';
}
