import { resolveLanguage } from '@menu/food';
import { useMemo } from 'react';
import { useServices } from '../services/services-context';
import { useLanguage } from './language-provider';

export interface Formatters {
  /** `time` is an ISO string or milliseconds since the Unix epoch. */
  formatDate(time: number | string): string;
  formatDateTime(time: number | string): string;
  /** Without an ISO 4217 `currency`, formats the amount alone. */
  formatPrice(amount: number, currency?: string | null): string;
}

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const DATE_TIME_OPTIONS = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

export function createFormatters(locale: string): Formatters {
  // Constructing an Intl formatter is slow on Hermes, and lists format one value a row.
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_OPTIONS);
  const priceFormats = new Map<string, Intl.NumberFormat>();

  function getPriceFormat(currency: string): Intl.NumberFormat {
    const priceFormat =
      priceFormats.get(currency) ??
      new Intl.NumberFormat(locale, /^[A-Z]{3}$/.test(currency) ? { style: 'currency', currency } : {});
    priceFormats.set(currency, priceFormat);
    return priceFormat;
  }

  return {
    formatDate: (time) => dateFormat.format(new Date(time)),
    formatDateTime: (time) => new Date(time).toLocaleString(locale, DATE_TIME_OPTIONS),
    formatPrice: (amount, currency) => getPriceFormat(currency ?? '').format(amount),
  };
}

const formattersByLocale = new Map<string, Formatters>();

/** Formats in the display language, with the device's region when the device lists that language. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const { localization } = useServices();
  return useMemo(() => {
    const locale =
      localization.listLanguageTags().find((tag) => resolveLanguage(tag) === language) ?? language;
    const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
    formattersByLocale.set(locale, formatters);
    return formatters;
  }, [language, localization]);
}
