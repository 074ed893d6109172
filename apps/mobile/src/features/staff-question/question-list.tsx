import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow, Section, Text } from '../../ui';
import type { RatedDishProps } from '../dish-detail/verdict-panel';
import { listQuestions } from './list-questions';
import { useQuestionWording } from './use-question-wording';

export function QuestionList({
  menuId,
  dish,
  rating,
  context,
}: RatedDishProps & { menuId: string }): ReactElement | null {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const { describeQuestion, describeAnswer } = useQuestionWording(dish, context);
  const questions = listQuestions(rating.reasons, context.items);
  if (questions.length === 0) return null;

  return (
    <Section title={t('questions.title')} gap="sm">
      <View>
        {questions.map((question) => (
          <ListRow
            key={question.id}
            icon={MessageCircle}
            title={describeQuestion(question)}
            subtitle={describeAnswer(question)}
            onPress={() =>
              navigation.navigate('StaffQuestion', { menuId, dishId: dish.id, questionId: question.id })
            }
          />
        ))}
      </View>
      {context.staffAnswers.some(({ dishId, answer }) => dishId === dish.id && answer === 'no') && (
        <Text variant="caption" color="muted">
          {t('questions.neverGreen')}
        </Text>
      )}
    </Section>
  );
}
