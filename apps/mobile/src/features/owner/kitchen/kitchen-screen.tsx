import { KITCHEN_RISK_KINDS } from '@menu/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Screen, Section, Text } from '../../../ui';
import { AllergenChips } from '../dish-editor/allergen-chips';
import { useDraft } from '../draft/draft-provider';
import { useOptimisticEdits } from '../draft/use-optimistic-edits';
import { useDraftFooter } from '../publishing/use-draft-footer';
import { ComponentSheet } from './component-sheet';

export function KitchenScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const { menu } = useDraft();
  const { sendEdit, error } = useOptimisticEdits();
  const [componentName, setComponentName] = useState<string>();
  const footer = useDraftFooter(error);

  return (
    <Screen footer={footer}>
      <Section
        title={t('kitchen.components')}
        action={
          <IconButton icon={Plus} label={t('kitchen.addComponent')} onPress={() => setComponentName('')} />
        }
      >
        {menu.components.length === 0 && <Text color="muted">{t('kitchen.noComponents')}</Text>}
        {menu.components.map(({ name, ingredients }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={ingredients.join(', ')}
            onPress={() => setComponentName(name)}
          />
        ))}
      </Section>
      <Section title={t('kitchen.risks')} gap="lg">
        {KITCHEN_RISK_KINDS.map((kind) => (
          <AllergenChips
            key={kind}
            label={t(`kitchen.${kind}`)}
            checkedCodes={menu.kitchenRisks[kind]}
            onToggle={(allergenCode, isPresent) =>
              sendEdit({ type: 'set_kitchen_risk', kind, allergenCode, isPresent })
            }
          />
        ))}
      </Section>
      {componentName !== undefined && (
        <ComponentSheet name={componentName} onClose={() => setComponentName(undefined)} />
      )}
    </Screen>
  );
}
