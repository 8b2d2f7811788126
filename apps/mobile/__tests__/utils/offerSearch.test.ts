import { buildOffer } from '@dev/api/builders';

import { buildSearchEntries, listCategories, searchOffers } from '@/utils/offerSearch';

const offers = [
  buildOffer({ title: 'Crème fraîche', category: 'Dairy', offerPriceCents: 99, discountPercent: 10 }),
  buildOffer({
    title: 'Young Gouda',
    category: 'Dairy',
    offerPriceCents: 279,
    discountPercent: 30,
    keywords: ['cheese'],
  }),
  buildOffer({ title: 'Cheesecake (500 g)', category: 'Bakery', offerPriceCents: 199, discountPercent: 40 }),
];

function searchTitles(filter) {
  const results = searchOffers(buildSearchEntries(offers), {
    query: '',
    category: null,
    sortOrder: 'discount',
    ...filter,
  });
  return results.map((offer) => offer.title);
}

test('sorts the biggest discount first', () => {
  expect(searchTitles({ sortOrder: 'discount' })).toEqual([
    'Cheesecake (500 g)',
    'Young Gouda',
    'Crème fraîche',
  ]);
});

test('sorts the lowest price first', () => {
  expect(searchTitles({ sortOrder: 'price' })).toEqual([
    'Crème fraîche',
    'Cheesecake (500 g)',
    'Young Gouda',
  ]);
});

test.each(['creme', 'CRÈME', 'cre\u0300me', ' fraiche   creme '])(
  'finds an accented title by %j',
  (query) => {
    expect(searchTitles({ query })).toEqual(['Crème fraîche']);
  },
);

test('finds an offer by its keyword', () => {
  expect(searchTitles({ query: 'cheese' })).toContain('Young Gouda');
});

test('reads pattern characters in the query as text', () => {
  expect(searchTitles({ query: '(500' })).toEqual(['Cheesecake (500 g)']);
});

test('applies the query within the category', () => {
  expect(searchTitles({ query: 'cheese', category: 'Bakery' })).toEqual(['Cheesecake (500 g)']);
});

test('lists the category with the most offers first', () => {
  expect(listCategories(offers)).toEqual(['Dairy', 'Bakery']);
});
