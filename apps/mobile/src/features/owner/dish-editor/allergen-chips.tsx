import { EU_ALLERGEN_ORDER, type AllergenCode } from '@menu/food';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup, Text } from '../../../ui';
import { useAllergenNames } from '../use-allergen-names';

interface AllergenChipsProps {
  label: string;
  checkedCodes: AllergenCode[];
  onToggle: (code: AllergenCode, isChecked: boolean) => void;
}

export function AllergenChips({ label, checkedCodes, onToggle }: AllergenChipsProps): ReactElement {
  const listAllergenNames = useAllergenNames();
  return (
    <View role="group" aria-label={label}>
      <Text role="heading" variant="captionStrong">
        {label}
      </Text>
      <ChipGroup>
        {EU_ALLERGEN_ORDER.map((code) => {
          const isChecked = checkedCodes.includes(code);
          return (
            <Chip
              key={code}
              role="checkbox"
              label={listAllergenNames([code])}
              isChecked={isChecked}
              onPress={() => onToggle(code, !isChecked)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}
