import type { PaperLine } from '@menu/paper-menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

export function UnreadableLinesBanner({ lines }: { lines: readonly PaperLine[] }): ReactNode {
  const { t } = useTranslation('paper');
  const lineCount = lines.filter(({ isUnreadable }) => isUnreadable).length;
  return lineCount > 0 && <Banner tone="yellow" message={t('unreadableLines', { number: lineCount })} />;
}
