import type { Ingredient, IngredientList, ShelfLife } from '../services/api';
import {
  capitalize,
  computeNameKey,
  normalizeName,
  splitWords,
} from './foodName';

export interface FoodSuggestion {
  /** The display name or the synonym that matched. */
  name: string;
  ingredient: Ingredient;
}

interface IndexedName extends FoodSuggestion {
  key: string;
  /** The words of the name, each after a space. */
  searchText: string;
}

/** Looks up foods in the cached ingredient list. */
export class Catalogue {
  private readonly ingredientsByCanonicalName: Map<string, Ingredient>;
  private index?: { names: IndexedName[]; byKey: Map<string, Ingredient> };

  constructor(private readonly list: IngredientList) {
    this.ingredientsByCanonicalName = new Map(
      list.ingredients.map(ingredient => [
        ingredient.canonicalName,
        ingredient,
      ]),
    );
  }

  get(canonicalName: string): Ingredient | undefined {
    return this.ingredientsByCanonicalName.get(canonicalName);
  }

  /** "Eggs" for "egg". */
  getDisplayName(canonicalName: string): string {
    return this.get(canonicalName)?.displayName ?? capitalize(canonicalName);
  }

  /** Finds a food by name or synonym, ignoring case, accents, spacing and plurals. */
  find(name: string): Ingredient | undefined {
    return this.getIndex().byKey.get(computeNameKey(name));
  }

  /** Like `find`, but drops leading words until a food matches. Good for estimates, never for allergens. */
  findSimilar(name: string): Ingredient | undefined {
    const words = splitWords(name);
    return words
      .map((_word, start) => this.find(words.slice(start).join(' ')))
      .find(Boolean);
  }

  /**
   * Returns the foods that `name` mentions besides its own food: walnut for "Walnut bread".
   * A food name does not count inside a longer one ("peanut butter") or before "free".
   */
  findMentionedFoods(name: string, canonicalName: string): Ingredient[] {
    const words = splitWords(name);
    const ownWords = splitWords(this.get(canonicalName) ? canonicalName : '');
    const foods: Ingredient[] = [];
    let coveredEnd = 0;
    words.forEach((_word, start) => {
      for (let end = words.length; end > Math.max(start, coveredEnd); end--) {
        const phrase = words.slice(start, end);
        const food = this.find(phrase.join(' '));
        if (food) {
          coveredEnd = end;
          const isOwn = phrase.every(word => ownWords.includes(word));
          if (!isOwn && words[end] !== 'free') {
            foods.push(food);
          }
        }
      }
    });
    return foods;
  }

  /** Returns the canonical name to show until the server assigns one. */
  getCanonicalName(name: string): string {
    return this.find(name)?.canonicalName ?? normalizeName(name);
  }

  /** Returns the aisle's index in the order of a typical shop. */
  getAisleIndex(aisle: string): number {
    return this.list.aisles.indexOf(aisle);
  }

  getShelfLife(ingredient: Ingredient | undefined): ShelfLife {
    return ingredient?.shelfLife ?? this.list.fallbackShelfLife;
  }

  /** Returns foods with a word that starts with `query`: an exact match, then name prefixes, then shorter names. */
  suggest(query: string, maxCount: number): FoodSuggestion[] {
    const key = computeNameKey(query);
    const searchText = buildSearchText(query);
    if (!key) {
      return [];
    }
    const getRank = (entry: IndexedName) => {
      const prefixRank = entry.searchText.startsWith(searchText) ? 1 : 2;
      return entry.key === key ? 0 : prefixRank;
    };
    const matches = this.getIndex()
      .names.filter(
        entry => entry.key === key || entry.searchText.includes(searchText),
      )
      .sort(
        (left, right) =>
          getRank(left) - getRank(right) ||
          left.name.length - right.name.length,
      );
    const suggestions = new Map<Ingredient, FoodSuggestion>();
    for (const { name, ingredient } of matches) {
      if (suggestions.size < maxCount && !suggestions.has(ingredient)) {
        suggestions.set(ingredient, { name, ingredient });
      }
    }
    return [...suggestions.values()];
  }

  /** Built on first use, because lists need only `get`. */
  private getIndex() {
    if (!this.index) {
      const names = this.list.ingredients.flatMap(ingredient =>
        [ingredient.displayName, ...ingredient.synonyms].map(name => ({
          name: capitalize(name),
          ingredient,
          key: computeNameKey(name),
          searchText: buildSearchText(name),
        })),
      );
      const byKey = new Map(names.map(entry => [entry.key, entry.ingredient]));
      for (const ingredient of this.list.ingredients) {
        byKey.set(computeNameKey(ingredient.canonicalName), ingredient);
      }
      this.index = { names, byKey };
    }
    return this.index;
  }
}

function buildSearchText(name: string): string {
  return ` ${splitWords(name).join(' ')}`;
}
