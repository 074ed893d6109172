import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { Button, ErrorState, Screen, useConfirmation } from '../ui';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { databaseFile } = useServices();
  const requestConfirmation = useConfirmation();

  async function handleReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('storage.reset'),
      message: t('storage.resetWarning'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    databaseFile.deleteFile();
    onRetry();
  }

  return (
    <Screen
      hasHeader={false}
      footer={<Button variant="danger" label={t('storage.reset')} onPress={handleReset} />}
    >
      <ErrorState
        title={t('storage.unreadableTitle')}
        message={t('storage.unreadableMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
