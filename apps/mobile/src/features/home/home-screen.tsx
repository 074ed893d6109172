import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Screen } from '../../ui';
import { PaperMenuButton } from '../paper-menu/entry-points';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'profile']);
  const navigation = useAppNavigation();
  return (
    <Screen hasHeader={false} footer={<PaperMenuButton />}>
      <Button label={t('profile:title')} onPress={() => navigation.navigate('Profile')} />
    </Screen>
  );
}
