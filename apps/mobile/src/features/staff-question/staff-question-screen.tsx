import { buildStaffQuestion } from '@menu/food';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { usePresentationMode } from '../../services/use-presentation-mode';
import {
  Banner,
  BORDER_RADIUS,
  createStyles,
  Divider,
  LanguageView,
  Screen,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { DishLoader, MenuChangedScreen, type LoadedDish } from '../dish-detail/dish-loader';
import { rateDish } from '../rating/rate-dish';
import { useRatingContext } from '../rating/use-rating-context';
import { ReadAloudButton } from '../waiter/read-aloud-button';
import { listQuestions, type DishQuestion } from './list-questions';
import { useStaffAnswerMutation } from './staff-answer-queries';
import { ANSWERS, type StaffAnswer } from './staff-answer-table';
import { useQuestionWording } from './use-question-wording';

function StaffQuestion({ menu, dish, questionId }: LoadedDish & { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const displayLanguage = useLanguage();
  const { clock } = useServices();
  const mutation = useStaffAnswerMutation(menu.id);
  const context = useRatingContext(menu);
  const { describeQuestion } = useQuestionWording(dish, context);
  usePresentationMode();

  const questions = context ? listQuestions(rateDish(dish, context).reasons, context.items) : [];
  const question = questions.find(({ id }) => id === questionId);
  if (!question) return <MenuChangedScreen />;
  const wording = buildStaffQuestion({ ...question, language: menu.restaurant.menuLanguage });

  function saveAnswer({ item }: DishQuestion, answer: StaffAnswer['answer']): void {
    mutation.mutate(
      {
        dishId: dish.id,
        questionId,
        itemKey: item.itemKey,
        menuVersion: menu.version,
        answer,
        answeredAt: clock.now(),
      },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <Screen
      footer={
        <>
          {mutation.isError && <Banner tone="red" message={t('errors.saveFailed')} />}
          <LanguageView language={wording.language} style={styles.answers}>
            {ANSWERS.map((answer) => (
              <Touchable
                key={answer}
                aria-label={wording[answer]}
                accessibilityLanguage={wording.language}
                disabled={mutation.isPending}
                onPress={() => saveAnswer(question, answer)}
                style={styles.answer}
              >
                <Text variant="title" color="primary" isCentered>
                  {wording[answer]}
                </Text>
              </Touchable>
            ))}
          </LanguageView>
        </>
      }
    >
      <LanguageView language={wording.language} style={styles.question}>
        <Text variant="title" color="primary" accessibilityLanguage={wording.language}>
          {dish.name}
        </Text>
        <Divider isDouble />
        <Text role="heading" variant="display" accessibilityLanguage={wording.language}>
          {wording.question}
        </Text>
      </LanguageView>
      {wording.language !== displayLanguage && <Text color="muted">{describeQuestion(question)}</Text>}
      <ReadAloudButton text={`${dish.name}\n${wording.question}`} language={wording.language} />
    </Screen>
  );
}

export function StaffQuestionScreen({ route }: ScreenProps<'StaffQuestion'>): ReactElement {
  const { questionId, ...dishParams } = route.params;
  return (
    <DishLoader {...dishParams}>
      {(loadedDish) => <StaffQuestion {...loadedDish} questionId={questionId} />}
    </DishLoader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: { gap: SPACING.lg },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The three answers look alike, so that none appears to be the expected one.
  answer: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 76,
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: BORDER_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
