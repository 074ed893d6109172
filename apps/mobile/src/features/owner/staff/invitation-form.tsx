import { zodResolver } from '@hookform/resolvers/zod';
import { staffInvitationRequestSchema } from '@menu/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, FormField, Section, useUnsavedChangesGuard } from '../../../ui';
import { useFormSubmission } from '../../accounts/use-form-submission';
import { OwnerErrorBanner } from '../owner-error-banner';
import { useOwnerMutation } from '../owner-queries';

export function InvitationForm(): ReactElement {
  const { t } = useTranslation(['owner', 'accounts']);
  const { mutateAsync } = useOwnerMutation();
  const form = useForm({
    defaultValues: { email: '', canManageRestaurant: false },
    resolver: zodResolver(staffInvitationRequestSchema),
  });
  const { submitForm, isPending, formError } = useFormSubmission(form, async (body) => {
    await mutateAsync({ method: 'POST', path: '/owner/invitations', body });
    form.reset();
  });
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Section title={t('staff.invite')} gap="md">
      <FormField
        control={form.control}
        name="email"
        label={t('accounts:fields.email')}
        invalidMessage={t('accounts:errors.invalidEmail')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="canManageRestaurant"
        render={({ field }) => (
          <ChoiceRow
            title={t('staff.canManage')}
            hasDivider={false}
            isChecked={Boolean(field.value)}
            onPress={() => field.onChange(!field.value)}
          />
        )}
      />
      <OwnerErrorBanner error={formError} />
      <Button label={t('staff.send')} isLoading={isPending} onPress={submitForm} />
    </Section>
  );
}
