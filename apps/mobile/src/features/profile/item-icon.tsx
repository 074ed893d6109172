import { isAllergenCode } from '@menu/food';
import Ban from 'lucide-react-native/icons/ban';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { AllergenIcon, Icon, type ColorName } from '../../ui';

interface ItemIconProps {
  allergenCode?: string | null;
  isDiet?: boolean;
  size?: number;
  color?: ColorName;
}

export function ItemIcon({ allergenCode, isDiet, size = 24, color }: ItemIconProps): ReactElement {
  if (allergenCode && isAllergenCode(allergenCode))
    return <AllergenIcon code={allergenCode} size={size} color={color} />;
  return <Icon icon={isDiet ? Leaf : Ban} size={size} color={color} />;
}
