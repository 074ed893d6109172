import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, Row, Screen, Section, SPACING } from '../../ui';
import type { CachedMenu } from '../menu-cache/cached-menu';
import type { MenuRevalidation } from '../menu-cache/use-menu-revalidation';
import { rateDish } from '../rating/rate-dish';
import { useRatingContext } from '../rating/use-rating-context';
import { DishRow } from './dish-row';
import { MenuHeader, type ViewOptions } from './menu-header';
import {
  filterDishRows,
  hasEvidence,
  insertHeadings,
  sortByEvidence,
  type DishRowData,
  type MenuRowData,
} from './menu-rows';
import { SectionPicker } from './section-picker';
import { WorsenedDishesBanner } from './worsened-dishes-banner';

const NO_FILTERS = { statusFilter: 'all', searchQuery: '' } as const;

const getRowKey = (row: MenuRowData): string => row.key;
const getRowType = (row: MenuRowData): string => row.type;

function useVisibleRows(
  dishRows: DishRowData[],
  { statusFilter, searchQuery, isOriginalShown }: ViewOptions,
): MenuRowData[] {
  const { t } = useTranslation('menu');
  const deferredQuery = useDeferredValue(searchQuery);
  return useMemo(() => {
    const rows = filterDishRows(dishRows, statusFilter, deferredQuery);
    if (statusFilter === 'yellow') {
      return insertHeadings(sortByEvidence(rows), (row) =>
        t(hasEvidence(row) ? 'groups.evidence' : 'groups.noEvidence'),
      );
    }
    return insertHeadings(rows, ({ dish }) =>
      isOriginalShown ? dish.section : (dish.translation?.section.text ?? dish.section),
    );
  }, [deferredQuery, dishRows, isOriginalShown, statusFilter, t]);
}

export function MenuList({
  menu,
  revalidation,
}: {
  menu: CachedMenu;
  revalidation: MenuRevalidation;
}): ReactElement {
  const { t } = useTranslation(['menu', 'waiter']);
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<MenuRowData>>(null);
  const [viewOptions, setViewOptions] = useState<ViewOptions>({ ...NO_FILTERS, isOriginalShown: false });
  // Anchoring corrects estimated row heights after a jump. While filtering, it would scroll the header away.
  const [isScrollAnchored, setIsScrollAnchored] = useState(false);
  const context = useRatingContext(menu);
  const dishRows = useMemo(
    () =>
      menu.dishes.map((dish): DishRowData => ({
        type: 'dish',
        key: dish.id,
        dish,
        rating: context && rateDish(dish, context),
      })),
    [context, menu.dishes],
  );
  const rows = useVisibleRows(dishRows, viewOptions);

  const openDish = useCallback(
    (dishId: string) => navigation.navigate('DishDetail', { menuId: menu.id, dishId }),
    [menu.id, navigation],
  );
  const renderRow = useCallback<ListRenderItem<MenuRowData>>(
    ({ item: row }) =>
      row.type === 'dish' ? (
        <DishRow
          row={row}
          context={context}
          isOriginalShown={viewOptions.isOriginalShown}
          onPress={openDish}
        />
      ) : (
        <View style={styles.heading}>
          <Section title={row.title} titleVariant="title" />
        </View>
      ),
    [context, openDish, viewOptions.isOriginalShown],
  );

  const changeViewOptions = useCallback((changes: Partial<ViewOptions>) => {
    setIsScrollAnchored(false);
    setViewOptions((current) => ({ ...current, ...changes }));
  }, []);

  function scrollToRow(index: number): void {
    setIsScrollAnchored(true);
    void listRef.current?.scrollToIndex({ index });
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          {context && <WorsenedDishesBanner dishes={menu.dishes} context={context} />}
          <Row style={styles.actions}>
            <SectionPicker rows={rows} onSelect={scrollToRow} />
            <Button
              icon={ConciergeBell}
              label={t('waiter:title')}
              onPress={() => navigation.navigate('WaiterCard', { language: menu.restaurant.menuLanguage })}
              style={styles.mainAction}
            />
          </Row>
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={{ disabled: !isScrollAnchored }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <MenuHeader
            menu={menu}
            revalidation={revalidation}
            context={context}
            dishRows={dishRows}
            viewOptions={viewOptions}
            onChangeViewOptions={changeViewOptions}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('noDishes')}
            action={
              dishRows.length > 0
                ? { label: t('showAll'), onPress: () => changeViewOptions(NO_FILTERS) }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.page, paddingTop: SPACING.md },
  actions: { flexWrap: 'wrap', alignItems: 'stretch' },
  mainAction: { flexGrow: 1, flexBasis: 150 },
});
