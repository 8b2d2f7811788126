import { normalizeText } from './text';

const MAX_HISTORY_LENGTH = 300;

/** Returns `history` with `texts` moved to the front, each name once. */
export function addToHistory(history: string[], texts: string[]): string[] {
  const textsByName = new Map<string, string>();
  for (const text of [...texts, ...history]) {
    const name = normalizeText(text);
    if (!textsByName.has(name)) textsByName.set(name, text);
  }
  return [...textsByName.values()].slice(0, MAX_HISTORY_LENGTH);
}

/** Returns the entries of `history` with a word that starts with `input`, most recent first. */
export function searchHistory(history: string[], input: string): string[] {
  const prefix = ` ${normalizeText(input)}`;
  return history.filter((text) => ` ${normalizeText(text)}`.includes(prefix));
}
