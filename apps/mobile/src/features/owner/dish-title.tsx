import type { ReactElement } from 'react';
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
          <Text style={{ flexShrink: 0 }}>{priceText}</Text>
        </>
      )}
    </Row>
  );
}
