import type { RestaurantSettings } from '@menu/contract';
import { resolveLanguage } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useDraft } from '../draft/draft-provider';
import { useOwnerMutation } from '../owner-queries';
import { SettingsForm } from './settings-form';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { restaurant } = useDraft();
  const { mutateAsync } = useOwnerMutation();

  /** Sends only the changed fields, so that another owner's concurrent change is kept. */
  function saveSettings(settings: RestaurantSettings, changedFields: string[]): Promise<unknown> {
    const body = Object.fromEntries(
      Object.entries(settings).filter(([field]) => changedFields.includes(field)),
    );
    return mutateAsync({ method: 'PATCH', path: '/owner/restaurant', body });
  }

  return (
    <SettingsForm
      initialSettings={{ ...restaurant, menuLanguage: resolveLanguage(restaurant.menuLanguage) ?? 'en' }}
      submitLabel={t('actions.save')}
      onSubmit={saveSettings}
      onSuccess={navigation.goBack}
    />
  );
}
