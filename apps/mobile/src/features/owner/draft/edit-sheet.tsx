import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../ui';
import { OwnerErrorBanner } from '../owner-error-banner';
import { useDiscardConfirmation } from './use-discard-confirmation';

interface EditSheetProps {
  title: string;
  isDirty: boolean;
  isValid: boolean;
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Save button, which asks before it discards typed text. */
export function EditSheet({
  title,
  isDirty,
  isValid,
  isSaving,
  error,
  onSave,
  onClose,
  children,
}: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <OwnerErrorBanner error={error} />
      <Button
        label={t('actions.save')}
        isDisabled={!isValid}
        isLoading={isSaving}
        onPress={isDirty ? onSave : onClose}
      />
    </>
  );
  return (
    <Sheet isVisible title={title} onClose={handleClose} footer={footer}>
      {children}
    </Sheet>
  );
}
