import type { Composition } from '../graph/composition';
import type { Scope } from './assign-scopes';
import type { Phrase } from './parse-phrases';

export interface Mention {
  readonly start: number;
  readonly end: number;
  /** The enclosing noun phrase; absent for a menu code. */
  readonly phrase: Phrase | undefined;
}

export interface FoodMention extends Mention {
  readonly kind: Exclude<Scope, 'negated'> | 'predicted';
  readonly foodId: string;
  readonly isMenuWord: boolean;
  readonly composition: Composition;
}

export interface UnknownMention extends Mention {
  /** The text lists what the word consists of, or uses it as a supplier's name or in a note. */
  readonly isExplained: boolean;
  /** In a supplier's specification the word would be the brand, origin or species of an identified ingredient. */
  readonly isProductDetail: boolean;
  /** The text presents the word as something that the dish contains. */
  readonly isIngredient: boolean;
  /** The word follows or precedes a plain ingredient as the name of a recipe would: "chicken mafeh". */
  readonly mayNameDish: boolean;
  /** The word is a menu code, or is in a "contains" or "may contain" statement. */
  readonly isInStatement: boolean;
}

/** A phrase of menu words whose food is left out: "Swiss" for a cheese, "arrosto" for roast meat. */
export interface EllipsisMention extends Mention {
  readonly isFollowedByWith: boolean;
}

/** The mentions of a text while it is being read. */
export interface MentionLists {
  foods: FoodMention[];
  unknowns: UnknownMention[];
}

/** What one text says. Mentions are cached and shared between dishes, so they are immutable. */
export interface Mentions {
  foods: readonly FoodMention[];
  unknowns: readonly UnknownMention[];
  ellipses: readonly EllipsisMention[];
}
