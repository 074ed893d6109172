import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguageName } from '../../i18n/language-options';
import { Chip, ChipGroup, Column, Divider, SearchField, SPACING, Text } from '../../ui';
import { getSourceLanguage, isPaperMenuId, type CachedMenu } from '../menu-cache/cached-menu';
import type { MenuRevalidation } from '../menu-cache/use-menu-revalidation';
import { PaperMenuHeader } from '../paper-menu/entry-points';
import { PartyChips } from '../profile/party-chips';
import { ProfileBanner } from '../profile/profile-banner';
import type { PartyRatingContext } from '../rating/use-rating-context';
import { MenuBanners } from './menu-banners';
import { hasStatusColor, type DishRowData, type StatusFilter } from './menu-rows';
import { STATUS_COLORS, StatusCounts } from './status-counts';

const MAX_SEARCH_LENGTH = 100;

export interface ViewOptions {
  statusFilter: StatusFilter;
  searchQuery: string;
  isOriginalShown: boolean;
}

interface MenuHeaderProps {
  menu: CachedMenu;
  revalidation: MenuRevalidation;
  context: PartyRatingContext | undefined;
  dishRows: readonly DishRowData[];
  viewOptions: ViewOptions;
  onChangeViewOptions: (changes: Partial<ViewOptions>) => void;
}

export const MenuHeader = memo(function MenuHeader({
  menu,
  revalidation,
  context,
  dishRows,
  viewOptions,
  onChangeViewOptions,
}: MenuHeaderProps): ReactElement {
  const { t } = useTranslation('menu');
  const getLanguageName = useLanguageName();
  const { statusFilter, searchQuery, isOriginalShown } = viewOptions;
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // A search collapses the header, so that its results fit above the keyboard.
  const isExpanded = !isSearchFocused && searchQuery === '';
  const hasColorFilter = statusFilter !== 'all' && statusFilter !== 'notRed';
  const dishCounts = useMemo(
    () => STATUS_COLORS.map((color) => dishRows.filter((row) => hasStatusColor(row, color)).length),
    [dishRows],
  );

  function getGreenLabel({ items, people }: PartyRatingContext): string {
    if (items.length === 0) return t('status.listed');
    return people.length > 1 ? t('suitsEveryone') : t('status.green');
  }

  return (
    <Column style={styles.header}>
      {isExpanded && (
        <>
          <View>
            <Text role="heading" variant="display" color="primary" isCentered>
              {menu.restaurant.name}
            </Text>
            <Text variant="caption" color="muted" isCentered>
              {t('sourceLanguage', { language: getLanguageName(getSourceLanguage(menu)) })}
            </Text>
          </View>
          <Divider isDouble />
        </>
      )}
      {isPaperMenuId(menu.id) ? (
        <PaperMenuHeader menuId={menu.id} />
      ) : (
        <MenuBanners menu={menu} revalidation={revalidation} />
      )}
      <ProfileBanner />
      {isExpanded && <PartyChips />}
      {context && (isExpanded || hasColorFilter) && (
        <StatusCounts
          dishCounts={dishCounts}
          greenLabel={getGreenLabel(context)}
          statusFilter={statusFilter}
          onChangeStatusFilter={(filter) => onChangeViewOptions({ statusFilter: filter })}
        />
      )}
      <Column gap="xs">
        <SearchField
          label={t('search')}
          value={searchQuery}
          maxLength={MAX_SEARCH_LENGTH}
          onFocus={() => setIsSearchFocused(true)}
          onBlur={() => setIsSearchFocused(false)}
          onChangeText={(text) => onChangeViewOptions({ searchQuery: text })}
        />
        <ChipGroup>
          {context && (
            <Chip
              role="checkbox"

              label={t('hideRed')}
              isChecked={statusFilter === 'notRed'}
              onPress={() =>
                onChangeViewOptions({ statusFilter: statusFilter === 'notRed' ? 'all' : 'notRed' })
              }
            />
          )}
          {menu.translationLanguage !== null && (
            <Chip
              role="checkbox"

              label={t('originalText')}
              isChecked={isOriginalShown}
              onPress={() => onChangeViewOptions({ isOriginalShown: !isOriginalShown })}
            />
          )}
        </ChipGroup>
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.page, paddingTop: SPACING.xs } });
