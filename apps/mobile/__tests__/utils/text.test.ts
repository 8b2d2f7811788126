import { countCodePoints, normalizeText, truncateText } from '@/utils/text';

test('normalizeText ignores case, accents and extra spaces', () => {
  expect(normalizeText('  Crème  FRAÎCHE ')).toBe('creme fraiche');
});

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('a🥛')).toBe(2);
});

describe('truncateText', () => {
  test('keeps a text of exactly maxLength', () => {
    expect(truncateText('milk', 4)).toBe('milk');
  });

  test('counts the ellipsis towards maxLength', () => {
    expect(truncateText('tomatoes', 4)).toBe('tom…');
  });

  test('never splits a surrogate pair', () => {
    expect(truncateText('🥛🥛🥛🥛', 3)).toBe('🥛🥛…');
  });
});
