import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasHttpStatus } from '../../api/api-error';
import { getErrorMessage } from '../../api/get-error-message';
import { Banner } from '../../ui';

export function SignInErrorBanner({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="red"
      title={hasHttpStatus(error, 429) ? undefined : t('signInUnavailable', { ns: 'accounts' })}
      message={getErrorMessage(error, t)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
