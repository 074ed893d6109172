import { IMPORT_LIMITS, type ImportPreviewRequest } from '@menu/contract';
import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { Banner, Button, EmptyState, Screen } from '../../../ui';
import { ExportRow } from './export-row';

export interface ImportSource {
  /** Identifies the content in query keys, which must stay small. */
  id: string;
  title: string;
  content: ImportPreviewRequest['source'];
}

class SourceTooLargeError extends Error {}

function assertSourceSize(sizeBytes: number): void {
  if (sizeBytes > IMPORT_LIMITS.fileBytes) {
    throw new SourceTooLargeError(
      `sizeBytes must be at most ${IMPORT_LIMITS.fileBytes}, received ${sizeBytes}`,
    );
  }
}

export function SourcePicker({ onPick }: { onPick: (source: ImportSource) => void }): ReactElement {
  const { t } = useTranslation('owner');
  const { owner, system, createUuid } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (readSource: () => Promise<void>) => readSource(),
  });

  async function readFile(): Promise<void> {
    const file = await owner.pickDocument();
    if (!file) return;
    assertSourceSize(file.sizeBytes);
    onPick({ id: createUuid(), title: file.name, content: { fileBase64: await file.readBase64() } });
  }

  async function readClipboard(): Promise<void> {
    const pastedText = await system.readClipboardText();
    assertSourceSize(pastedText.length);
    onPick({ id: createUuid(), title: t('import.pasted'), content: { pastedText } });
  }

  const footer = (
    <>
      {error && (
        <Banner
          tone="red"
          message={t(error instanceof SourceTooLargeError ? 'errors.fileTooLarge' : 'errors.unreadableFile')}
        />
      )}
      <Button label={t('import.chooseFile')} isLoading={isPending} onPress={() => mutate(readFile)} />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('import.paste')}
        isDisabled={isPending}
        onPress={() => mutate(readClipboard)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ExportRow />
      <EmptyState icon={FileSpreadsheet} title={t('import.start')} message={t('import.formats')} />
    </Screen>
  );
}
