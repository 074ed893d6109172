import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DotLeader, Row, Text } from '../../ui';

export function DishTitle({
  name,
  priceText,
}: {
  name: string;
  priceText: string | undefined;
}): ReactElement {
  return (
    <Row>
      <Text variant="heading">{name}</Text>
      {priceText !== undefined && (
        <>
          <DotLeader />
          <Text style={styles.price}>{priceText}</Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ price: { flexShrink: 0 } });
