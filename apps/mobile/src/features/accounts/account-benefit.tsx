import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from '../../ui';

export function AccountBenefit(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <>
      <Text variant="title" color="primary">
        {t('benefit')}
      </Text>
      <Divider isDouble />
    </>
  );
}
