import type { TFunction } from 'i18next';
import { hasHttpStatus, isUnreachableError } from './api-error';

/** The user-facing text for an error that the calling feature has no specific text for. */
export function getErrorMessage(error: unknown, t: TFunction<'common'>): string {
  if (isUnreachableError(error)) return t('errors.unreachable');
  if (hasHttpStatus(error, 429)) return t('errors.rateLimited');
  return t('errors.unexpected');
}
