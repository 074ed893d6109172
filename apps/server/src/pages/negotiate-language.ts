import { resolveLanguage, type LanguageCode } from '@menu/food';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The first supported language of the Accept-Language header, or English. */
export function negotiateLanguage(request: FastifyRequest): LanguageCode {
  return new Negotiator(request).languages().map(resolveLanguage).find(Boolean) ?? 'en';
}
