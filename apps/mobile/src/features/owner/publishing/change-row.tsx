import type { MenuChange } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { useAllergenNames } from '../use-allergen-names';

type FieldChange = Extract<MenuChange, { type: 'dish_changed' }>['fields'][number];

export function ChangeRow({ change }: { change: MenuChange }): ReactElement {
  const { t } = useTranslation('owner');
  const { formatPrice } = useDraft();
  const listAllergenNames = useAllergenNames();

  function formatValue(value: FieldChange['before']): string {
    if (typeof value === 'boolean') return t(value ? 'changes.yes' : 'changes.no');
    return (typeof value === 'number' ? formatPrice(value) : value?.toString()) || '–';
  }

  function formatDifference({ field, before, after }: FieldChange): string {
    if (!Array.isArray(before) || !Array.isArray(after))
      return t('changes.replaced', { before: formatValue(before), after: formatValue(after) });
    const formatElement = (element: string): string =>
      field === 'ingredients' ? element : listAllergenNames([element]);
    const added = after
      .filter((element) => !before.includes(element))
      .map((element) => `+ ${formatElement(element)}`);
    const removed = before
      .filter((element) => !after.includes(element))
      .map((element) => `− ${formatElement(element)}`);
    return [...added, ...removed].join(', ') || t('changes.order_changed');
  }

  if (change.type === 'dish_changed') {
    const lines = change.fields.map(
      (fieldChange) => `${t(`fields.${fieldChange.field}`)}: ${formatDifference(fieldChange)}`,
    );
    return <ListRow title={change.name} subtitle={lines.join('\n')} />;
  }
  const description = t(`changes.${change.type}`);
  return 'name' in change ? (
    <ListRow title={change.name} subtitle={description} />
  ) : (
    <ListRow title={description} />
  );
}
