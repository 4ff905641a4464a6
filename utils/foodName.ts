import pluralize from 'pluralize';

/** The server's limit. */
export const MAX_FOOD_NAME_LENGTH = 120;

function singularize(word: string): string {
  return /[^su]s$/.test(word) ? pluralize.singular(word) : word;
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/&/g, ' and ')
    .split(/[\s\-.,()/]+/)
    .filter(Boolean);
}

/** Returns a key that ignores case, accents, punctuation, spacing and plurals. */
export function computeNameKey(name: string): string {
  return splitWords(name).map(singularize).join('');
}

/** Returns `name` in lower case, with single spaces and its last word singular. */
export function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\S+$/, singularize);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Whether each word of `query` occurs in `name`, ignoring case, accents and plurals. */
export function matchesSearch(name: string, query: string): boolean {
  const text = splitWords(name).join(' ');
  return splitWords(query).every(
    word => text.includes(word) || text.includes(singularize(word)),
  );
}
