import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ConfirmationRequest } from '../services/app-services';
import { useServices } from '../services/services-context';

type ConfirmationOptions = Omit<ConfirmationRequest, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows the platform's alert and resolves to whether the user confirmed. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (options) => dialogs.requestConfirmation({ cancelLabel: t('actions.cancel'), ...options });
}

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void requestConfirmation({
      title: t('unsavedChanges.title'),
      confirmLabel: t('unsavedChanges.discard'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
