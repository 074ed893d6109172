import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/get-error-code';
import { Banner, ErrorBanner, type PressHandler } from '../../ui';

const MESSAGE_KEYS = [
  ['restaurant_sign_up_closed', 'setup.closed'],
  ['restaurant_suspended', 'loyalty:till.suspended'],
  ['already_staff', 'errors.alreadyStaff'],
  ['last_owner', 'errors.lastOwner'],
  ['staff_limit_exceeded', 'errors.tooManyStaff'],
  ['edit_conflict', 'errors.changedByOther'],
  ['draft_changed', 'errors.changedByOther'],
  ['draft_limit_exceeded', 'errors.menuTooLarge'],
  ['too_many_dishes', 'errors.menuTooLarge'],
  ['file_too_large', 'errors.fileTooLarge'],
  ['payload_too_large', 'errors.fileTooLarge'],
  ['unreadable_file', 'errors.unreadableFile'],
  ['no_dishes', 'errors.noDishes'],
  ['menu_not_published', 'print.publishFirst'],
] as const;

/** Renders nothing while `error` is null. */
export function OwnerErrorBanner({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: PressHandler;
}): ReactNode {
  const { t } = useTranslation(['owner', 'loyalty']);
  if (!error) return null;
  const messageKey = MESSAGE_KEYS.find(([code]) => code === getErrorCode(error))?.[1];
  return messageKey ? (
    <Banner tone="red" message={t(messageKey)} />
  ) : (
    <ErrorBanner error={error} onRetry={onRetry} />
  );
}
