import {
  COLUMN_ROLES,
  isRepeatableRole,
  type ColumnRole,
  type ImportLayout,
  type ImportPreview,
} from '@menu/contract';
import { isAllergenCode } from '@menu/food';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, ListRow, OptionSheet, Section, SelectRow } from '../../../ui';
import { useAllergenNames } from '../use-allergen-names';

const FIELD_KEYS_BY_ROLE = {
  ignore: 'ignore',
  name: 'name',
  variant: 'variant',
  section: 'section',
  description: 'description',
  ingredients: 'ingredients',
  price: 'price',
  currency: 'currency',
  contains: 'contains',
  may_contain: 'mayContain',
  sold_out: 'isSoldOut',
  archived: 'archived',
  modifier: 'modifier',
  confirmation: 'checksum',
} as const;

/** A point-of-sale export has dozens of unused columns. Above this number they are listed only on request. */
const MAX_LISTED_UNUSED_COLUMN_COUNT = 4;

interface LayoutEditorProps {
  table: NonNullable<ImportPreview['table']>;
  layout: ImportLayout;
  onChange: (layout: ImportLayout) => void;
}

export function LayoutEditor({ table, layout, onChange }: LayoutEditorProps): ReactElement {
  const { t } = useTranslation('owner');
  const listAllergenNames = useAllergenNames();
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { sheetNames, sheetIndex, hasHeader } = table;
  const columns = table.columns.map(({ header, sample, role }, index) => ({
    index,
    sample,
    title: header || t('import.column', { number: index + 1 }),
    role: layout.columnRoles?.[index] ?? role,
  }));
  const unusedCount = columns.filter(({ role }) => role === 'ignore').length;
  // In a matrix, an unused column may be an allergen that was not recognised, so none is hidden.
  const isMatrix = columns.some(({ role }) => isAllergenCode(role));
  const isCollapsed = !isExpanded && !isMatrix && unusedCount > MAX_LISTED_UNUSED_COLUMN_COUNT;
  const editedColumn = columns.find(({ index }) => index === editedIndex);

  const getRoleName = (role: ColumnRole): string =>
    isAllergenCode(role) ? listAllergenNames([role]) : t(`fields.${FIELD_KEYS_BY_ROLE[role]}`);

  function assignRole(newRole: ColumnRole): void {
    const columnRoles = columns.map(({ index, role }) => {
      if (index === editedIndex) return newRole;
      return role === newRole && !isRepeatableRole(role) ? 'ignore' : role;
    });
    onChange({ sheetIndex, hasHeader, columnRoles });
  }

  return (
    <Section title={t('import.columns')}>
      {sheetNames.length > 1 && (
        <SelectRow
          label={t('import.sheet')}
          options={sheetNames.map((label, value) => ({ label, value }))}
          value={sheetIndex}
          onChange={(index) => onChange({ sheetIndex: index })}
        />
      )}
      <ChoiceRow
        title={t('import.hasHeader')}
        isChecked={hasHeader}
        onPress={() => onChange({ sheetIndex, hasHeader: !hasHeader })}
      />
      {columns
        .filter(({ role }) => !isCollapsed || role !== 'ignore')
        .map(({ index, title, sample, role }) => (
          <ListRow
            key={index}
            title={t('changes.replaced', { before: title, after: getRoleName(role) })}
            subtitle={sample}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      {isCollapsed && (
        <ListRow
          title={t('import.unusedColumns')}
          value={String(unusedCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedColumn && (
        <OptionSheet
          isVisible
          title={editedColumn.title}
          options={COLUMN_ROLES.map((role) => ({ value: role, label: getRoleName(role) }))}
          value={editedColumn.role}
          onChange={assignRole}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
