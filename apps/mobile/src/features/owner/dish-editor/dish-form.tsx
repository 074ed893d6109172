import { DRAFT_LIMITS, reviewDish } from '@menu/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FormField, Row, Screen, useConfirmation, useUnsavedChangesGuard } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { OwnerErrorBanner } from '../owner-error-banner';
import { ConflictNotice } from './conflict-notice';
import { DeclarationSection } from './declaration-section';
import { DishFindings } from './dish-findings';
import { SectionPicker } from './section-picker';
import { useDishForm } from './use-dish-form';

/** Keeps the allergens found below the ingredients visible above the keyboard. */
const FINDINGS_HEIGHT = 120;

export interface DishSelection {
  /** Absent for a new dish. */
  dishId?: string;
  section?: string;
}

interface DishFormProps extends DishSelection {
  onClose: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function DishForm({ dishId, section, onClose, onDirtyChange }: DishFormProps): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { menu, restaurant, sourceLanguages } = useDraft();
  const requestConfirmation = useConfirmation();
  const form = useDishForm(dishId, section);
  const { control, dish, conflict, mutation } = form;
  const review = reviewDish(dish, menu, sourceLanguages);
  const hasUnsavedChanges = form.isDirty && !mutation.isSuccess;

  useUnsavedChangesGuard(hasUnsavedChanges);
  useEffect(() => onDirtyChange?.(hasUnsavedChanges), [hasUnsavedChanges, onDirtyChange]);
  useEffect(() => {
    if (mutation.isSuccess) onClose();
  }, [mutation.isSuccess, onClose]);

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('dish.delete'),
      message: dish.name,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) form.deleteDish();
  }

  const footer = conflict ? (
    <ConflictNotice conflict={conflict} />
  ) : (
    <>
      <OwnerErrorBanner error={mutation.error} />
      <Button label={t('dish.save')} isLoading={mutation.isPending} onPress={form.saveDish} />
    </>
  );
  return (
    <Screen footer={footer} keyboardClearance={FINDINGS_HEIGHT}>
      <FormField
        control={control}
        name="name"
        label={t('fields.name')}
        invalidMessage={t('errors.required')}
        maxLength={DRAFT_LIMITS.nameLength}
        autoFocus={form.isNew}
      />
      <Row gap="md" isWrapping style={styles.fieldRow}>
        <View style={styles.sectionField}>
          <FormField
            control={control}
            name="section"
            label={t('fields.section')}
            maxLength={DRAFT_LIMITS.sectionLength}
            trailing={<SectionPicker value={dish.section} onChange={form.setSection} />}
          />
        </View>
        <View style={styles.priceField}>
          <FormField
            control={control}
            name="price"
            label={`${t('fields.price')} (${restaurant.currency})`}
            invalidMessage={t('errors.invalidPrice')}
            keyboardType="decimal-pad"
          />
        </View>
      </Row>
      <FormField
        control={control}
        name="description"
        label={t('fields.description')}
        maxLength={DRAFT_LIMITS.descriptionLength}
        multiline
      />
      <FormField
        control={control}
        name="ingredients"
        label={t('fields.ingredients')}
        hint={t('dish.ingredientsHint')}
        invalidMessage={t('errors.tooLong')}
        maxLength={DRAFT_LIMITS.dishTextLength}
        autoCapitalize="none"
        multiline
      />
      <DishFindings dish={dish} review={review} />
      <DeclarationSection
        dish={dish}
        review={review}
        onChange={form.setDeclaration}
        onConfirmedChange={form.setIsConfirmed}
      />
      {!form.isNew && (
        <Button
          variant="danger"
          label={t('dish.delete')}
          isDisabled={mutation.isPending}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  sectionField: { flexGrow: 2, flexBasis: 160 },
  priceField: { flexGrow: 1, flexBasis: 100 },
});
