import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, Chip, ChipGroup, Column, EmptyState, Screen, SearchField, Text } from '../../../ui';
import type { DishSelection } from '../dish-editor/dish-form';
import { useDraft } from '../draft/draft-provider';
import { useOptimisticEdits } from '../draft/use-optimistic-edits';
import { OwnerList } from '../owner-list';
import { useDraftFooter } from '../publishing/use-draft-footer';
import { DraftDishRow } from './draft-dish-row';
import { getRowKey, listMenuRows, type MenuRow } from './menu-rows';
import { ReadinessRow } from './readiness-row';
import { ReorderRow } from './reorder-row';
import { SectionRow } from './section-row';
import { SectionSheet } from './section-sheet';

interface MenuPaneProps {
  visibleDishIds: string[] | undefined;
  selectedDishId: string | undefined;
  onOpenDish: (selection: DishSelection) => void;
}

export function MenuPane({ visibleDishIds, selectedDishId, onOpenDish }: MenuPaneProps): ReactElement {
  const { t } = useTranslation('owner');
  const { navigate } = useAppNavigation();
  const { dishes } = useDraft().menu;
  const { sendEdit, error } = useOptimisticEdits();
  const footer = useDraftFooter(error);
  const [searchText, setSearchText] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const [editedSectionName, setEditedSectionName] = useState<string>();
  const query = useDeferredValue(isReordering ? '' : searchText);
  const rows = useMemo(() => listMenuRows(dishes, query, visibleDishIds), [dishes, query, visibleDishIds]);

  function renderRow(row: MenuRow): ReactElement {
    if (isReordering) return <ReorderRow row={row} onEdit={sendEdit} />;
    if (row.type === 'section') {
      return (
        <SectionRow
          name={row.name}
          onEdit={() => setEditedSectionName(row.name)}
          onAddDish={() => onOpenDish({ section: row.name })}
        />
      );
    }
    const { id: dishId, isSoldOut } = row.dish;
    return (
      <DraftDishRow
        dish={row.dish}
        isSelected={dishId === selectedDishId}
        onPress={() => onOpenDish({ dishId })}
        onToggleSoldOut={() => sendEdit({ type: 'set_sold_out', dishId, isSoldOut: !isSoldOut })}
      />
    );
  }

  if (dishes.length === 0) {
    return (
      <Screen footer={<Button label={t('import.start')} onPress={() => navigate('MenuImport')} />}>
        <EmptyState
          icon={BookOpen}
          title={t('menu.empty')}
          message={t('menu.emptyHint')}
          action={{ label: t('menu.addDish'), onPress: () => onOpenDish({}) }}
        />
      </Screen>
    );
  }

  const header = (
    <Column gap="sm">
      {!isReordering && (
        <SearchField label={t('menu.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {!isReordering && <ReadinessRow />}
      <ChipGroup>
        <Chip icon={Plus} label={t('menu.addDish')} onPress={() => onOpenDish({})} />
        <Chip
          role="checkbox"
          icon={ArrowUpDown}
          label={t('menu.reorder')}
          isChecked={isReordering}
          onPress={() => setIsReordering(!isReordering)}
        />
      </ChipGroup>
    </Column>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <OwnerList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={visibleDishIds ? undefined : header}
        ListEmptyComponent={<Text color="muted">{t('errors.noDishes')}</Text>}
      />
      {editedSectionName !== undefined && (
        <SectionSheet name={editedSectionName} onClose={() => setEditedSectionName(undefined)} />
      )}
    </Screen>
  );
}
