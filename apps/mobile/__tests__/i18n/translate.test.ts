import { t } from '@/i18n';

test('fills placeholders', () => {
  expect(t('home.namedGreeting', { name: 'Mara' })).toBe('Hello, Mara');
});

test('keeps replacement patterns in a parameter as text', () => {
  expect(t('home.namedGreeting', { name: "$& $' $$" })).toBe("Hello, $& $' $$");
});

test.each([
  [0, 'Rewards'],
  [1, '1 reward ready'],
  [2, '2 rewards ready'],
])('selects the plural form for a count of %d', (count, expected) => {
  expect(t('home.rewardsReady', { count })).toBe(expected);
});
