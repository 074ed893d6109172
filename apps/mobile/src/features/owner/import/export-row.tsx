import { menuExportSchema } from '@menu/contract';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { RequestRow } from '../../accounts/request-row';
import { useAuthenticatedClient } from '../../session/use-session';
import { useDraft } from '../draft/draft-provider';
import { MENU_TRANSFER_TIMEOUT_MS } from '../owner-queries';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('owner');
  const { sharing } = useServices();
  const { menu, restaurant } = useDraft();
  const client = useAuthenticatedClient();

  async function exportMenu(): Promise<void> {
    const { csv } = await client.requestJson({
      path: '/owner/menu/export',
      schema: menuExportSchema,
      timeoutMs: MENU_TRANSFER_TIMEOUT_MS,
    });
    await sharing.shareFile({
      fileName: `menu-${restaurant.menuCode}.csv`,
      mimeType: 'text/csv',
      content: csv,
    });
  }

  return (
    menu.dishes.length > 0 && <RequestRow icon={Share} title={t('import.export')} onPress={exportMenu} />
  );
}
