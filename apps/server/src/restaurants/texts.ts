import type englishTexts from '../../locales/en/owner.json';
import { loadTranslations } from '../i18n/load-translations';

export const translateOwnerText = loadTranslations<typeof englishTexts>('owner');
