import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../ui';
import type { DraftSaver } from './use-save-draft';

interface ShowMenuFooterProps {
  saver: DraftSaver;
  /** Why the last submission was refused. */
  invalidMessage: string | undefined;
  onSubmit: () => void;
}

export function ShowMenuFooter({ saver, invalidMessage, onSubmit }: ShowMenuFooterProps): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  return (
    <>
      {invalidMessage !== undefined && <Banner tone="red" message={invalidMessage} />}
      {saver.hasSaveFailed && (
        <Banner
          tone="red"
          message={t('common:errors.saveFailed')}
          action={{ label: t('common:actions.continue'), onPress: saver.openMenu }}
        />
      )}
      <Button label={t('showMenu')} isLoading={saver.isSaving} onPress={onSubmit} />
    </>
  );
}
