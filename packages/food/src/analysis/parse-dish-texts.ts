import type { TextSpan } from '../facts/dish-facts';
import type { LanguageCode } from '../languages';
import { type ComponentReference, findComponentReferences, listUsedComponents } from './components';
import type { Component, DishInput } from './dish-input';
import { findMentions } from './find-mentions';
import type { FoodMention, Mention, Mentions } from './mention';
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

export function listNamedFoods(parsedTexts: readonly ParsedText[]): FoodMention[] {
  const namedFoods: FoodMention[] = [];
  for (const { foods } of parsedTexts) {
    for (const mention of foods)
      if (mention.kind === 'named' && !mention.isMenuWord) namedFoods.push(mention);
  }
  return namedFoods;
}

/** A component named "sauce" explains neither "mango sauce" nor "spicy sauce". */
function coversPhrase({ start, end }: ComponentReference, phrase: Phrase | undefined): boolean {
  return (phrase?.terms ?? []).every(({ term }) => {
    const isContentWord = term.type === 'unknown' || term.foods.length > 0;
    return !isContentWord || (term.start >= start && term.end <= end);
  });
}

function applyComponent(
  parsedText: ParsedText,
  reference: ComponentReference,
  ingredientIds: readonly string[],
  language: LanguageCode,
): void {
  const { text, foods, unknowns, ellipses } = parsedText;
  const isCovered = ({ start, end, phrase }: Mention): boolean =>
    start >= reference.start && end <= reference.end && coversPhrase(reference, phrase);
  parsedText.ellipses = ellipses.filter((mention) => !isCovered(mention));
  parsedText.unknowns = unknowns.filter((mention) => !isCovered(mention));
  parsedText.foods = foods.map((mention) => {
    if (mention.kind !== 'named' || !isCovered(mention)) return mention;
    const food = { foodId: mention.foodId, quote: text.slice(mention.start, mention.end), language };
    return { ...mention, composition: applyBreakdown(food, ingredientIds) ?? mention.composition };
  });
}

/** `components` excludes those being parsed, so a component that lists itself stays unexplained. */
function parseText(
  text: string,
  { field, index, componentSpan }: TextLocation,
  components: readonly Component[],
  context: DishContext,
): ParsedText {
  const { language, ingredientIdsByComponent } = context;
  const isLikelyToRecur = field === 'ingredients' || field === 'section';
  const { foods, unknowns, ellipses } = findMentions(text, language, isLikelyToRecur);
  const parsedText = { text, field, index, componentSpan, foods, unknowns, ellipses };
  context.parsedTexts.push(parsedText);
  if (components.length === 0) return parsedText;

  for (const reference of findComponentReferences(text, language, components)) {
    const { component, start, end } = reference;
    let ingredientIds = ingredientIdsByComponent.get(component);
    if (!ingredientIds) {
      const location = {
        field: 'ingredients',
        index,
        componentSpan: componentSpan ?? { field, index, start, end },
      } as const;
      const otherComponents = components.filter((candidate) => candidate !== component);
      const parsedIngredients = component.ingredients.map((ingredient) =>
        parseText(ingredient, location, otherComponents, context),
      );
      ingredientIds = listNamedFoods(parsedIngredients).map(({ foodId }) => foodId);
      ingredientIdsByComponent.set(component, ingredientIds);
    }
    if (ingredientIds.length > 0 && !reference.isPartial)
      applyComponent(parsedText, reference, ingredientIds, language);
  }
  return parsedText;
}

function createFieldLocation(field: TextSpan['field'], index = 0): TextLocation {
  return { field, index, componentSpan: undefined };
}

export function parseDishTexts(dish: DishInput, language: LanguageCode): ParsedText[] {
  const context: DishContext = { language, parsedTexts: [], ingredientIdsByComponent: new Map() };
  const components = listUsedComponents(dish, dish.components ?? []);
  // Ingredients come first, because a reason that quotes one is the most convincing.
  dish.ingredients.forEach((ingredient, index) => {
    if (ingredient) parseText(ingredient, createFieldLocation('ingredients', index), components, context);
  });
  if (dish.name) parseText(dish.name, createFieldLocation('name'), components, context);
  if (dish.description) parseText(dish.description, createFieldLocation('description'), components, context);
  if (dish.section) parseText(dish.section, createFieldLocation('section'), [], context);
  return context.parsedTexts;
}
