import type englishTexts from '../../locales/en/accounts.json';
import { loadTranslations } from '../i18n/load-translations';

export const translateAccountText = loadTranslations<typeof englishTexts>('accounts');
