import { DRAFT_LIMITS } from '@menu/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useConfirmation } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { EditSheet } from '../draft/edit-sheet';
import { useMenuEdit } from '../draft/use-menu-edit';

export function SectionSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { menu } = useDraft();
  const { mutate, isPending, error } = useMenuEdit();
  const requestConfirmation = useConfirmation();
  const [newName, setNewName] = useState(name);

  async function deleteSection(): Promise<void> {
    const bases = menu.dishes.filter((dish) => dish.section === name);
    const isConfirmed = await requestConfirmation({
      title: t('menu.deleteSection'),
      message: t('menu.dishCount', { number: bases.length }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ type: 'delete_dishes', bases }, { onSuccess: onClose });
  }

  return (
    <EditSheet
      title={t('fields.section')}
      isDirty={newName !== name}
      isValid
      isSaving={isPending}
      error={error}
      onSave={() => mutate({ type: 'rename_section', name, newName }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <TextField
        label={t('fields.name')}
        value={newName}
        onChangeText={setNewName}
        maxLength={DRAFT_LIMITS.sectionLength}
      />
      <Button
        variant="danger"
        label={t('menu.deleteSection')}
        isDisabled={isPending}
        onPress={deleteSection}
      />
    </EditSheet>
  );
}
