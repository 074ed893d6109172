import { getFoodEntry, getIdentityIds } from '../graph/food-graph';
import { memoiseByKey } from '../memoise';

// prettier-ignore
const TRAIT_IDS = {
  /** A way of cooking, which can take a food as its means: "honey glazed". */
  method: [
    'baked', 'grilled', 'chargrilled', 'griddled', 'barbecued', 'roasted', 'spit_roasted', 'wood_fired', 'toasted',
    'fried', 'deep_fried', 'pan_fried', 'stir_fried', 'sauteed', 'seared', 'charred', 'breaded', 'battered', 'crusted',
    'au_gratin', 'boiled', 'poached', 'steamed', 'simmered', 'stewed', 'braised', 'slow_cooked', 'sous_vide', 'cooked',
    'smoked', 'cured', 'marinated', 'macerated', 'pickled', 'brined', 'stuffed', 'glazed', 'caramelised', 'flambeed',
    'confit_cooked', 'creamed', 'seasoned', 'spiced', 'dressed', 'coated', 'wrapped', 'tossed', 'infused', 'soaked',
    'flavoured', 'slow_roasted', 'stone_baked', 'twice_cooked', 'torched',
  ],
  /** An adjective that describes an ingredient rather than the dish that it is in: "smoked salmon salad". */
  ingredient_quality: [
    'grilled', 'chargrilled', 'griddled', 'barbecued', 'roasted', 'slow_roasted', 'fried', 'deep_fried', 'pan_fried',
    'sauteed', 'seared', 'charred', 'breaded', 'battered', 'poached', 'braised', 'slow_cooked', 'smoked', 'hot_smoked',
    'cold_smoked', 'cured', 'marinated', 'pickled', 'caramelised', 'candied', 'confit_cooked', 'pulled', 'minced',
    'shredded', 'grated', 'melted', 'salted', 'dried', 'sun_dried', 'aged', 'dry_aged', 'wild', 'heirloom',
    'free_range', 'grass_fed', 'acorn_fed', 'baby', 'red', 'green', 'yellow', 'black', 'white', 'blue',
  ],
  /** An adjective that describes a whole dish, even after its ingredient: "tarta de queso casera". */
  dish_quality: [
    'homemade', 'handmade', 'artisan', 'freshly_made', 'of_the_day', 'house_style', 'traditional', 'vegan',
    'vegetarian', 'gluten_free', 'lactose_free', 'dairy_free', 'sugar_free', 'cold', 'warm', 'chilled', 'included',
  ],
  /** A participle that is incomplete without the complement after it: "wrapped in ham". */
  takes_complement: [
    'wrapped', 'tossed', 'soaked', 'cooked', 'infused', 'coated', 'seasoned', 'flavoured', 'dressed',
    'preserved', 'rolled', 'layered', 'enriched', 'sweetened', 'crusted', 'stuffed',
  ],
  adverb: ['very', 'lightly', 'finely', 'partially', 'freshly', 'slowly', 'thinly'],
  numeral: ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'],
  /** Qualifies the number after it. */
  approximator: ['minimum', 'maximum', 'approximately'],
  unit: [
    'gram', 'kilogram', 'milligram', 'litre', 'millilitre', 'centilitre', 'ounce', 'pound_weight', 'centimetre', 'inch',
    'minute', 'hour', 'day', 'week', 'month', 'year',
  ],
  /** Says how a food is made, and is no ingredient: "al estilo de Segovia". */
  manner: ['style', 'recipe', 'flavour'],
  /** Holds a list of foods: "selection of meats and cheeses". */
  assortment: ['board', 'platter', 'plate', 'basket', 'selection', 'mix', 'combination', 'duo', 'trio', 'scoop'],
  dishware: ['board', 'platter', 'plate', 'bowl', 'basket', 'tray', 'box', 'bucket'],
  /** Assembled from prepared ingredients, and not itself grilled or smoked. */
  assembled: [
    'salad', 'soup', 'sandwich', 'wrap', 'burger', 'taco', 'burrito', 'rice_bowl', 'sauce', 'puree', 'risotto', 'pizza',
    'pasta', 'pie', 'tart', 'dessert', 'pate', 'bread', 'bruschetta', 'omelette', 'mousse', 'jam', 'carpaccio',
    'tartare', 'terrine', 'cream', 'foam',
  ],
  /** Made of any number of listed foods: "ensalada de tomate, cebolla y atún". */
  mixture: ['salad', 'pizza', 'pasta', 'risotto', 'sandwich', 'wrap', 'egg_dish', 'skewer', 'juice', 'smoothie'],
  /** Served beside a main food, and not made of it: "poulet frites". */
  side_dish: ['french_fries', 'mashed_potato', 'potato_wedges', 'potato_gratin', 'green_salad', 'potato', 'rice', 'legume'],
  /** Flavoured with a food rather than made of it: "glace à la vanille". */
  flavoured: ['dessert', 'tart', 'risotto', 'pizza', 'pasta', 'omelette', 'sandwich', 'tea', 'yoghurt'],
  /** Precedes its own name in every language: "pizza Napoli", "spaghetti carbonara". */
  precedes_name: ['pizza', 'pasta', 'gnocchi'],
  /** A plant, fungus or sea animal. Another food in its name is a comparison: "beef tomato". */
  species: ['vegetable', 'fruit', 'mushroom', 'legume', 'herb', 'seaweed', 'tree_nuts', 'seafood'],
  /** Flavours another food, and is not itself what is grilled or steamed. */
  seasoning: [
    'butter', 'garlic', 'ginger', 'chilli', 'herb', 'spice', 'sauce', 'drink', 'miso', 'salt', 'oil', 'vinegar',
    'honey', 'mustard', 'citrus', 'oak_wood', 'beech_wood', 'charcoal',
  ],
  /** A general word that the noun before it completes: "miso sauce". Kinds do not inherit this. */
  generic: ['sauce', 'dressing', 'dip', 'oil', 'vinegar', 'paste', 'powder', 'juice', 'stock', 'cream', 'salt'],
  /** Alone it is a heading, which is plural even where the source does not mark number. Kinds do not inherit this. */
  heading: ['dessert', 'dish', 'drink', 'rice_dish', 'noodle_dish', 'meat_dish', 'fish_dish', 'soft_drink'],
};

export type Trait = keyof typeof TRAIT_IDS | 'origin';

function listOwnTraits(foodId: string): Trait[] {
  const traits = (Object.keys(TRAIT_IDS) as (keyof typeof TRAIT_IDS)[]).filter((trait) =>
    TRAIT_IDS[trait].includes(foodId),
  );
  return getFoodEntry(foodId).isOrigin ? ['origin'] : traits;
}

const getTraits = memoiseByKey((foodId: string): ReadonlySet<Trait> => {
  const { translateAs, wordClass, englishName } = getFoodEntry(foodId);
  // A cuisine's own adjectives are ways of cooking, apart from the places, which English capitalises.
  if (wordClass === 'adjective' && englishName && !translateAs)
    return new Set([/^(?:from )?\p{Lu}(?!.*-style)/u.test(englishName) ? 'origin' : 'method']);
  const ownIds = translateAs ? [foodId, translateAs] : [foodId];
  const inheritedTraits = ownIds.flatMap(getIdentityIds).flatMap(listOwnTraits);
  return new Set([
    ...ownIds.flatMap(listOwnTraits),
    ...inheritedTraits.filter((trait) => trait !== 'heading' && trait !== 'generic'),
  ]);
});

/** Whether the entry, an ancestor or its `translateAs` entry has the trait. */
export function hasTrait(word: { foodId?: string } | undefined, trait: Trait): boolean {
  return word?.foodId !== undefined && getTraits(word.foodId).has(trait);
}
