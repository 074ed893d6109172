import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { createStyles, EmptyState } from '../../../ui';
import { DishForm, type DishSelection } from '../dish-editor/dish-form';
import { useDiscardConfirmation } from '../draft/use-discard-confirmation';
import { MenuPane } from './menu-pane';

const MIN_TWO_PANE_WIDTH = 740;
const MIN_TWO_PANE_HEIGHT = 600;

/** On a tablet the dish opens beside the list, and on a phone as its own screen. */
export function MenuEditorScreen({ navigation, route }: ScreenProps<'MenuEditor'>): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const confirmDiscard = useDiscardConfirmation();
  const [selection, setSelection] = useState<DishSelection>();
  const [isFormDirty, setIsFormDirty] = useState(false);
  const clearSelection = useCallback(() => setSelection(undefined), []);
  // An open form stays mounted when the window narrows, so that typed text is kept.
  const hasTwoPanes =
    (width >= MIN_TWO_PANE_WIDTH && height >= MIN_TWO_PANE_HEIGHT) || selection !== undefined;

  async function openDish(nextSelection: DishSelection): Promise<void> {
    if (!hasTwoPanes) return navigation.navigate('DishEditor', nextSelection);
    if (JSON.stringify(nextSelection) === JSON.stringify(selection)) return;
    if (!isFormDirty || (await confirmDiscard())) setSelection(nextSelection);
  }

  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <MenuPane
          visibleDishIds={route.params?.dishIds}
          selectedDishId={selection?.dishId}
          onOpenDish={openDish}
        />
      </View>
      {hasTwoPanes && (
        <View style={styles.formPane}>
          {selection ? (
            <DishForm
              key={JSON.stringify(selection)}
              {...selection}
              onClose={clearSelection}
              onDirtyChange={setIsFormDirty}
            />
          ) : (
            <EmptyState icon={UtensilsCrossed} title={t('menu.selectDish')} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 5 },
  formPane: { flex: 6, borderStartWidth: 1, borderColor: colors.rule },
}));
