import { getItemKey } from '@menu/contract';
import type { DietItem } from '@menu/food';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui';
import { findItem, toggleItem } from './diet-items';
import type { ItemListProps } from './severity-chips';
import { useProfileWording } from './use-profile-wording';

/** A chip for each of `choices`, which adds it to `items` or removes it. */
export function ItemChips({
  choices,
  items,
  onChange,
}: ItemListProps & { choices: DietItem[] }): ReactElement {
  const { getItemName } = useProfileWording();
  return (
    <ChipGroup>
      {choices.map((choice) => (
        <Chip
          key={getItemKey(choice)}
          role="checkbox"
          label={getItemName(choice)}
          isChecked={findItem(items, choice) !== undefined}
          onPress={() => onChange(toggleItem(items, choice))}
        />
      ))}
    </ChipGroup>
  );
}
