import { zodResolver } from '@hookform/resolvers/zod';
import {
  createDraftDish,
  listConflictingFields,
  type ConflictingDishField,
  type DeclaredAllergens,
  type DraftDish,
} from '@menu/contract';
import { listUsedComponents } from '@menu/food';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { getErrorCode } from '../../../api/get-error-code';
import { useServices } from '../../../services/services-context';
import { useDraft } from '../draft/draft-provider';
import { useMenuEdit } from '../draft/use-menu-edit';
import {
  convertDishToValues,
  convertValuesToDish,
  createDishFormSchema,
  getTextKey,
  type DishFormValues,
} from './dish-form-values';

const MARK_DIRTY = { shouldDirty: true };

export interface DishConflict {
  fields: ConflictingDishField[];
  current: DraftDish;
  keepEditedValues(): void;
  acceptCurrentValues(): void;
}

interface DishFormState {
  control: Control<DishFormValues>;
  /** The dish as typed so far. */
  dish: DraftDish;
  isNew: boolean;
  isDirty: boolean;
  conflict: DishConflict | undefined;
  mutation: ReturnType<typeof useMenuEdit>;
  setSection(section: string): void;
  setDeclaration(declaration: DeclaredAllergens): void;
  setIsConfirmed(isConfirmed: boolean): void;
  saveDish(): Promise<void>;
  deleteDish(): void;
}

export function useDishForm(dishId: string | undefined, section = ''): DishFormState {
  const { createUuid } = useServices();
  const { menu, restaurant } = useDraft();
  const mutation = useMenuEdit();
  // The version that the form was filled from. The server merges the differences from it.
  const [base, setBase] = useState(
    () => menu.dishes.find(({ id }) => id === dishId) ?? createDraftDish({ id: createUuid(), section }),
  );
  const [defaultValues] = useState(() => convertDishToValues(base, menu.components, restaurant));
  const form = useForm({ defaultValues, resolver: zodResolver(createDishFormSchema(restaurant)) });
  const dish = convertValuesToDish(form.watch(), menu.components, restaurant);
  const current = menu.dishes.find(({ id }) => id === base.id);
  const isConflictReported = getErrorCode(mutation.error) === 'edit_conflict';

  function findConflict(): DishConflict | undefined {
    if (!current) return undefined;
    const fields = listConflictingFields({ base, edited: dish, current });
    if (fields.length === 0) return undefined;
    const keepEditedValues = (): void => {
      setBase({ ...base, ...Object.fromEntries(fields.map((field) => [field, current[field]])) });
      mutation.reset();
    };
    const acceptCurrentValues = (): void => {
      for (const field of fields) form.setValue(field, String(current[field] ?? ''), MARK_DIRTY);
      keepEditedValues();
    };
    return { fields, current, keepEditedValues, acceptCurrentValues };
  }

  return {
    control: form.control,
    dish,
    isNew: base.id !== dishId,
    isDirty: form.formState.isDirty,
    conflict: findConflict(),
    mutation,
    setSection: (name) => form.setValue('section', name, MARK_DIRTY),
    setDeclaration({ contains, mayContain }) {
      form.setValue('contains', contains, MARK_DIRTY);
      form.setValue('mayContain', mayContain, MARK_DIRTY);
    },
    setIsConfirmed: (isConfirmed) =>
      form.setValue('confirmedTextKey', isConfirmed ? getTextKey(dish, menu.components) : null, MARK_DIRTY),
    saveDish: form.handleSubmit(() =>
      mutation.mutate({
        type: 'save_dish',
        base,
        dish,
        components: listUsedComponents(dish, menu.components),
      }),
    ),
    // The server refuses to delete a dish that changed since the form opened. After that warning, the owner may.
    deleteDish: () =>
      mutation.mutate({ type: 'delete_dishes', bases: [isConflictReported ? (current ?? base) : base] }),
  };
}
