import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { DishForm } from './dish-form';

export function DishEditorScreen({ navigation, route }: ScreenProps<'DishEditor'>): ReactElement {
  return <DishForm {...route.params} onClose={navigation.goBack} />;
}
