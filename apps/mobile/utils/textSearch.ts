import { normalizeText } from './text';

/** Returns a predicate that accepts normalised text containing every word of `query`, in any order. */
export function createQueryPredicate(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
