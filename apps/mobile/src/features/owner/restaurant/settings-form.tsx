import { zodResolver } from '@hookform/resolvers/zod';
import { RESTAURANT_LIMITS, restaurantSettingsSchema, type RestaurantSettings } from '@menu/contract';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguageOptions } from '../../../i18n/language-options';
import { Button, FormField, Screen, Section, SelectRow, useUnsavedChangesGuard } from '../../../ui';
import { useFormSubmission } from '../../accounts/use-form-submission';
import { OwnerErrorBanner } from '../owner-error-banner';

const { minStampsForReward, maxStampsForReward } = RESTAURANT_LIMITS;
const STAMP_COUNT_OPTIONS = Array.from(
  { length: maxStampsForReward - minStampsForReward + 1 },
  (_, index) => ({
    value: minStampsForReward + index,
    label: String(minStampsForReward + index),
  }),
);

interface SettingsFormProps {
  initialSettings: RestaurantSettings;
  submitLabel: string;
  onSubmit: (settings: RestaurantSettings, changedFields: string[]) => Promise<unknown>;
  onSuccess?: () => void;
}

export function SettingsForm({
  initialSettings,
  submitLabel,
  onSubmit,
  onSuccess,
}: SettingsFormProps): ReactElement {
  const { t } = useTranslation('owner');
  const languageOptions = useLanguageOptions();
  const form = useForm({ defaultValues: initialSettings, resolver: zodResolver(restaurantSettingsSchema) });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const { submitForm, isPending, isSuccess, formError } = useFormSubmission(form, (settings) =>
    onSubmit(settings, Object.keys(dirtyFields)),
  );

  useUnsavedChangesGuard(isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) onSuccess?.();
  }, [isSuccess, onSuccess]);

  const footer = (
    <>
      <OwnerErrorBanner error={formError} />
      <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen footer={footer}>
      <FormField
        control={control}
        name="name"
        label={t('settings.name')}
        invalidMessage={t('errors.required')}
        maxLength={RESTAURANT_LIMITS.nameLength}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="menuLanguage"
        render={({ field }) => (
          <SelectRow
            label={t('settings.language')}
            options={languageOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="currency"
        label={t('fields.currency')}
        hint={t('settings.currencyHint')}
        invalidMessage={t('settings.currencyHint')}
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Section title={t('settings.loyalty')} gap="lg">
        <Controller
          control={control}
          name="stampsForReward"
          render={({ field }) => (
            <SelectRow
              label={t('settings.stamps')}
              options={STAMP_COUNT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormField
          control={control}
          name="rewardText"
          label={t('settings.reward')}
          placeholder={t('settings.rewardExample')}
          invalidMessage={t('errors.required')}
          maxLength={RESTAURANT_LIMITS.rewardTextLength}
        />
      </Section>
    </Screen>
  );
}
