import type { WaiterCard, WaiterCardSection } from '@menu/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, LanguageView, Row, SPACING, Text } from '../../ui';
import { ItemIcon } from '../profile/item-icon';

function CardSection({ section, language }: { section: WaiterCardSection; language: string }): ReactElement {
  const color = section.kind === 'allergy' ? 'red' : 'primary';
  return (
    <Column accessible accessibilityLanguage={language}>
      <Text color={color} style={styles.heading}>
        {section.heading}
      </Text>
      {section.entries.map(({ itemId, text, note, allergenCode }) => (
        <Row key={itemId} gap="md" style={styles.entry}>
          <ItemIcon allergenCode={allergenCode} isDiet={section.kind === 'diet'} size={38} color={color} />
          <View style={styles.entryTexts}>
            <Text style={styles.entryName}>{text}</Text>
            {note ? <Text color="muted">{note}</Text> : null}
          </View>
        </Row>
      ))}
      <Divider />
    </Column>
  );
}

export function WaiterCardView({ card }: { card: WaiterCard }): ReactElement {
  return (
    <LanguageView language={card.language} style={styles.card}>
      <Text role="heading" variant="title" accessibilityLanguage={card.language}>
        {card.title}
      </Text>
      <Divider isDouble />
      {card.sections.map((section, index) => (
        <CardSection key={index} section={section} language={card.language} />
      ))}
      {card.closingSentences.map((sentence) => (
        <Text key={sentence} accessibilityLanguage={card.language} style={styles.sentence}>
          {sentence}
        </Text>
      ))}
    </LanguageView>
  );
}

// Larger than the app's type scale, because staff read the card at arm's length.
const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  heading: { fontSize: 21, lineHeight: 30, fontWeight: '600' },
  entry: { alignItems: 'flex-start' },
  entryTexts: { flex: 1 },
  entryName: { fontSize: 26, lineHeight: 36, fontWeight: '700' },
  sentence: { fontSize: 21, lineHeight: 30 },
});
