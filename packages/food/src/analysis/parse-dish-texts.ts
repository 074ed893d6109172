import type { TextSpan } from '../facts/dish-facts';
import { isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { matchTerms } from '../lexicon/match-terms';
import { type ComponentReference, findComponentReferences, listUsedComponents } from './components';
import type { Component, DishInput } from './dish-input';
import { findMentions, type Mention, type Mentions } from './find-mentions';
import type { Phrase } from './parse-phrases';
import { applyBreakdown } from './resolve-composition';

/** One field of a dish, or one ingredient of a component that the dish uses. */
export interface ParsedText extends Mentions {
  text: string;
  field: TextSpan['field'];
  index: number;
  /** For a component's ingredient, the span in the dish that names the component. */
  componentSpan: TextSpan | undefined;
}

type TextLocation = Pick<ParsedText, 'field' | 'index' | 'componentSpan'>;

interface DishContext {
  language: LanguageCode;
  parsedTexts: ParsedText[];
  /** Each component is parsed once, however often it is named. */
  ingredientIdsByComponent: Map<Component, string[]>;
}

export function listNamedFoodIds(parsedTexts: readonly ParsedText[]): string[] {
  const foodIds: string[] = [];
  for (const { foods } of parsedTexts) {
    for (const { kind, foodId } of foods) if (kind === 'named' && !isMenuWord(foodId)) foodIds.push(foodId);
  }
  return foodIds;
}

/** A component named "sauce" does not explain "mango sauce". */
function coversPhrase({ start, end }: ComponentReference, phrase: Phrase | undefined): boolean {
  return (phrase?.terms ?? []).every(({ term }) => {
    const isContentWord = term.type === 'unknown' || term.foods.some(({ foodId }) => !isMenuWord(foodId));
    return !isContentWord || (term.start >= start && term.end <= end);
  });
}

function applyComponent(
  parsedText: ParsedText,
  reference: ComponentReference,
  ingredientIds: readonly string[],
  language: LanguageCode,
): void {
  const isCovered = ({ start, end, phrase }: Mention): boolean =>
    start >= reference.start && end <= reference.end && coversPhrase(reference, phrase);
  const { text, foods, unknowns, ellipses } = parsedText;
  parsedText.ellipses = ellipses.filter((mention) => !isCovered(mention));
  for (const mention of unknowns.filter(isCovered)) mention.isExplained = true;
  for (const mention of foods.filter((candidate) => candidate.kind === 'named' && isCovered(candidate))) {
    const food = { foodId: mention.foodId, quote: text.slice(mention.start, mention.end), language };
    mention.composition = applyBreakdown(food, ingredientIds) ?? mention.composition;
  }
}

/** `components` excludes those being parsed, so a component that lists itself stays unexplained. */
function parseText(
  text: string,
  location: TextLocation,
  components: readonly Component[],
  context: DishContext,
): ParsedText {
  const terms = matchTerms(text, context.language);
  const { foods, unknowns, ellipses } = findMentions(text, terms, context.language);
  const { field, index } = location;
  const parsedText = { text, field, index, componentSpan: location.componentSpan, foods, unknowns, ellipses };
  context.parsedTexts.push(parsedText);

  for (const reference of findComponentReferences(text, terms, components)) {
    const { component, start, end } = reference;
    let ingredientIds = context.ingredientIdsByComponent.get(component);
    if (!ingredientIds) {
      const componentSpan = location.componentSpan ?? { field, index, start, end };
      const otherComponents = components.filter((candidate) => candidate !== component);
      const parsedIngredients = component.ingredients.map((ingredient) =>
        parseText(ingredient, { field: 'ingredients', index, componentSpan }, otherComponents, context),
      );
      ingredientIds = listNamedFoodIds(parsedIngredients);
      context.ingredientIdsByComponent.set(component, ingredientIds);
    }
    if (ingredientIds.length > 0) applyComponent(parsedText, reference, ingredientIds, context.language);
  }
  return parsedText;
}

export function parseDishTexts(dish: DishInput, language: LanguageCode): ParsedText[] {
  const context: DishContext = { language, parsedTexts: [], ingredientIdsByComponent: new Map() };
  const components = listUsedComponents(dish, dish.components ?? []);
  const parseField = (text: string | undefined, field: TextSpan['field'], index = 0): void => {
    if (text)
      parseText(
        text,
        { field, index, componentSpan: undefined },
        field === 'section' ? [] : components,
        context,
      );
  };
  // Ingredients come first, because a reason that quotes one is the most convincing.
  dish.ingredients.forEach((ingredient, index) => parseField(ingredient, 'ingredients', index));
  parseField(dish.name, 'name');
  parseField(dish.description, 'description');
  parseField(dish.section, 'section');
  return context.parsedTexts;
}
