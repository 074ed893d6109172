import {
  createDraftDish,
  DRAFT_LIMITS,
  findComponent,
  joinIngredients,
  menuComponentSchema,
  reviewDish,
  splitIngredients,
} from '@menu/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useConfirmation } from '../../../ui';
import { AllergenFindings } from '../dish-editor/allergen-findings';
import { useDraft } from '../draft/draft-provider';
import { EditSheet } from '../draft/edit-sheet';
import { useMenuEdit } from '../draft/use-menu-edit';
import { AffectedDishes } from './affected-dishes';

interface ComponentSheetProps {
  /** Empty to let the owner name a new component. */
  name: string;
  onClose: () => void;
}

export function ComponentSheet({ name: givenName, onClose }: ComponentSheetProps): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { menu, restaurant, sourceLanguages } = useDraft();
  const { mutate, isPending, error } = useMenuEdit();
  const requestConfirmation = useConfirmation();
  const current = findComponent(menu.components, givenName);
  const [base] = useState(current ?? null);
  const initialText = joinIngredients(base?.ingredients ?? [], restaurant.menuLanguage);
  const [name, setName] = useState(givenName);
  const [text, setText] = useState(initialText);
  const component = { name, ingredients: splitIngredients(text, restaurant.menuLanguage) };
  const isValid = menuComponentSchema.safeParse(component).success;
  const isTooLong = !isValid && name.trim() !== '' && component.ingredients.length > 0;
  const review = reviewDish(
    createDraftDish({ id: 'component', ingredients: component.ingredients }),
    menu,
    sourceLanguages,
  );

  async function deleteComponent(): Promise<void> {
    const question = {
      title: t('kitchen.deleteComponent'),
      message: name,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
    if (current && (await requestConfirmation(question)))
      mutate({ type: 'delete_component', base: current }, { onSuccess: onClose });
  }

  return (
    <EditSheet
      title={givenName ? t('dish.question', { name }) : t('kitchen.addComponent')}
      isDirty={text !== initialText || name !== givenName}
      isValid={isValid}
      isSaving={isPending}
      error={error}
      onSave={() => mutate({ type: 'save_component', base, component }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {!givenName && (
        <TextField
          label={t('fields.name')}
          value={name}
          onChangeText={setName}
          maxLength={DRAFT_LIMITS.nameLength}
        />
      )}
      <TextField
        label={t('kitchen.recipe')}
        hint={t('kitchen.componentHint')}
        error={isTooLong ? t('errors.tooLong') : undefined}
        placeholder={t('dish.ingredientsHint')}
        value={text}
        onChangeText={setText}
        maxLength={DRAFT_LIMITS.dishTextLength}
        autoCapitalize="none"
        multiline
      />
      <AllergenFindings review={review} />
      <AffectedDishes componentName={name} />
      {base && (
        <Button
          variant="danger"
          label={t('kitchen.deleteComponent')}
          isDisabled={isPending}
          onPress={deleteComponent}
        />
      )}
    </EditSheet>
  );
}
