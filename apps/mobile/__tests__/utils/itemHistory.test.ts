import { addToHistory, searchHistory } from '@/utils/itemHistory';

describe('addToHistory', () => {
  test('moves a known name to the front in its latest spelling', () => {
    expect(addToHistory(['eggs', 'milk'], ['Milk'])).toEqual(['Milk', 'eggs']);
  });

  test('drops the oldest entry past 300', () => {
    const history = Array.from({ length: 300 }, (_, number) => `item ${number}`);

    expect(addToHistory(history, ['milk'])).toEqual(['milk', ...history.slice(0, 299)]);
  });
});

test('searchHistory matches the start of any word', () => {
  expect(searchHistory(['Oat milk', 'Camomile', 'Milk'], 'mil')).toEqual(['Oat milk', 'Milk']);
});
