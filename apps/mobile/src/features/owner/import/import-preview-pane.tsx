import { importPreviewSchema, type ImportLayout } from '@menu/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, Column, Divider, LoadingState, Screen, Text } from '../../../ui';
import { useAuthenticatedClient } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';
import { OwnerList } from '../owner-list';
import { MENU_TRANSFER_TIMEOUT_MS, useOwnerMutation } from '../owner-queries';
import { ImportNotices } from './import-notices';
import { ImportedDishRow } from './imported-dish-row';
import { LayoutEditor } from './layout-editor';
import type { ImportSource } from './source-picker';

const UPLOAD_OPTIONS = { method: 'POST', timeoutMs: MENU_TRANSFER_TIMEOUT_MS } as const;

export function ImportPreviewPane({
  source,
  onCancel,
}: {
  source: ImportSource;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const navigation = useAppNavigation();
  const client = useAuthenticatedClient();
  const importMutation = useOwnerMutation();
  const [layout, setLayout] = useState<ImportLayout>({});
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['import-preview', source.id, layout],
    queryFn: ({ signal }) =>
      client.requestJson({
        ...UPLOAD_OPTIONS,
        path: '/owner/menu/import/preview',
        body: { source: source.content, layout },
        schema: importPreviewSchema,
        signal,
      }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const dishes = preview?.dishes ?? [];

  function importDishes(): void {
    importMutation.mutate(
      { ...UPLOAD_OPTIONS, path: '/owner/menu/import', body: { dishes } },
      { onSuccess: () => navigation.popTo('MenuEditor') },
    );
  }

  const header = (
    <Column>
      <Text role="heading" variant="title" color="primary">
        {source.title}
      </Text>
      <Divider isDouble />
      <OwnerErrorBanner error={error} onRetry={refetch} />
      {!preview && isFetching && <LoadingState />}
      {preview && <ImportNotices preview={preview} />}
      {preview?.table && <LayoutEditor table={preview.table} layout={layout} onChange={setLayout} />}
    </Column>
  );
  const footer = (
    <>
      <OwnerErrorBanner error={importMutation.error} />
      <Button
        label={t('import.action')}
        isDisabled={dishes.length === 0}
        isLoading={isFetching || importMutation.isPending}
        onPress={importDishes}
      />
      <Button
        variant="plain"
        label={t('common:actions.cancel')}
        isDisabled={importMutation.isPending}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <OwnerList
        data={dishes}
        renderItem={({ item }) => <ImportedDishRow dish={item} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
