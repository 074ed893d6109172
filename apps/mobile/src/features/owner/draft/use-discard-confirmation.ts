import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../ui';

/** Returns a function that asks whether to discard typed text, for forms that close without navigating. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('unsavedChanges.title'),
      confirmLabel: t('unsavedChanges.discard'),
      isDestructive: true,
    });
}
