import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Button, Row } from '../../../ui';
import type { DishConflict } from './use-dish-form';

export function ConflictNotice({ conflict }: { conflict: DishConflict }): ReactElement {
  const { t } = useTranslation('owner');
  const currentValues = conflict.fields.map(
    (field) => `${t(`fields.${field}`)}: ${conflict.current[field] ?? '–'}`,
  );
  return (
    <>
      <ScrollView style={styles.values}>
        <Banner tone="red" title={t('dish.conflict')} message={currentValues.join('\n')} />
      </ScrollView>
      <Row>
        <Button
          variant="secondary"
          label={t('dish.useTheirs')}
          onPress={conflict.acceptCurrentValues}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('dish.keepMine')}
          onPress={conflict.keepEditedValues}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ values: { flexGrow: 0, maxHeight: 160 }, button: { flex: 1 } });
