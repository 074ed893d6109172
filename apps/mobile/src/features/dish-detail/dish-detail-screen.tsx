import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/routes';
import { Badge, Banner, Button, Column, LanguageView, Row, Screen, Section, Text } from '../../ui';
import { useMenuCompletion } from '../analysis/use-menu-completion';
import { getSourceLanguage, type CachedDish } from '../menu-cache/cached-menu';
import { TranslationNotes } from '../menu/translation-notes';
import { WorsenedDishesBanner } from '../menu/worsened-dishes-banner';
import { ProfileBanner } from '../profile/profile-banner';
import { listRelevantReasons } from '../rating/party-ratings';
import { rateDish } from '../rating/rate-dish';
import { useRatingContext } from '../rating/use-rating-context';
import { QuestionList } from '../staff-question/question-list';
import { DishFieldText } from './dish-field-text';
import { DishLoader, type LoadedDish } from './dish-loader';
import { IngredientList } from './ingredient-list';
import { VerdictPanel } from './verdict-panel';

function hasUntranslatedWords({ translation }: CachedDish): boolean {
  const fields = translation ? [translation.name, translation.description, ...translation.ingredients] : [];
  return fields.some(({ unknownRanges = [] }) => unknownRanges.length > 0);
}

function DishDetail({ menu, dish }: LoadedDish): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { formatPrice } = useFormatters();
  const { retryAnalysis } = useMenuCompletion(menu);
  const context = useRatingContext(menu);
  const rating = context && rateDish(dish, context);
  const fieldProps = { dish, reasons: rating ? listRelevantReasons(rating.reasons, context.items) : [] };
  const sourceLanguage = getSourceLanguage(menu);

  return (
    <Screen
      footer={
        <>
          {context && <WorsenedDishesBanner dishes={menu.dishes} context={context} />}
          <Banner title={t('detail.confirmTitle')} message={t('detail.confirmMessage')} />
        </>
      }
    >
      <Column gap="xs">
        <DishFieldText {...fieldProps} field="section" variant="captionStrong" color="muted" />
        <DishFieldText {...fieldProps} field="name" role="heading" variant="display" color="primary" />
        {dish.translation && <TranslationNotes translation={dish.translation.name} />}
        <DishFieldText {...fieldProps} field="description" />
        {dish.translation && dish.description !== '' && (
          <TranslationNotes translation={dish.translation.description} />
        )}
        <Row>
          {dish.price !== null && <Text variant="heading">{formatPrice(dish.price, dish.currency)}</Text>}
          {dish.isSoldOut && <Badge label={t('soldOut')} />}
        </Row>
      </Column>
      <ProfileBanner />
      {rating && <VerdictPanel dish={dish} rating={rating} context={context} />}
      {rating?.status === 'failed' && (
        <Button variant="secondary" label={t('common:actions.retry')} onPress={retryAnalysis} />
      )}
      {rating && <QuestionList menuId={menu.id} dish={dish} rating={rating} context={context} />}
      <IngredientList {...fieldProps} sourceLanguage={sourceLanguage} />
      {dish.translation && (
        <Section title={t('originalText')} gap="sm">
          <LanguageView language={sourceLanguage} accessible accessibilityLanguage={sourceLanguage}>
            <DishFieldText {...fieldProps} isOriginal field="section" variant="captionStrong" color="muted" />
            <DishFieldText {...fieldProps} isOriginal field="name" variant="title" />
            <DishFieldText {...fieldProps} isOriginal field="description" />
          </LanguageView>
          {hasUntranslatedWords(dish) && (
            <Text variant="caption" color="muted">
              {t('translation.legend')}
            </Text>
          )}
        </Section>
      )}
    </Screen>
  );
}

export function DishDetailScreen({ route }: ScreenProps<'DishDetail'>): ReactElement {
  return <DishLoader {...route.params}>{(loadedDish) => <DishDetail {...loadedDish} />}</DishLoader>;
}
