import type { ErrorCode } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/get-error-code';
import { Banner, ErrorBanner } from '../../ui';

/** Words the refusals of the stamp routes. Any other failure gets the retry banner. */
export function TillErrorBanner({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('loyalty');
  const messageByCode: Partial<Record<string, string>> = {
    loyalty_token_expired: t('errors.expired'),
    loyalty_token_unknown: t('errors.unknown'),
    loyalty_token_used: t('errors.used'),
    no_reward_ready: t('errors.cardChanged'),
    idempotency_key_reused: t('errors.cardChanged'),
    undo_unavailable: t('errors.undoUnavailable'),
    restaurant_suspended: t('till.suspended'),
  } satisfies Partial<Record<ErrorCode, string>>;
  const message = messageByCode[getErrorCode(error) ?? ''];
  return message ? <Banner tone="red" message={message} /> : <ErrorBanner error={error} onRetry={onRetry} />;
}
