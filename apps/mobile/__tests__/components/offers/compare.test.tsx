import { buildOffer } from '@dev/api/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { api } from '../../support/api';
import { renderApp } from '../../support/render';

const vine = buildOffer({ title: 'Vine', offerPriceCents: 200, unitSize: 0.5, unitPriceCents: 400 });
const plum = buildOffer({ title: 'Plum', offerPriceCents: 300, unitSize: 1, unitPriceCents: 300 });
const juice = buildOffer({ title: 'Juice', unit: 'l' });

async function renderComparison(...offers) {
  api.data.offers = [vine, plum, juice];
  await renderApp(`/compare?ids=${offers.map((offer) => offer.id).join(',')}`);
}

test('shows the unit price of each offer', async () => {
  await renderComparison(vine, plum);
  expect(await screen.findByLabelText('Vine, Unit price: € 4.00/kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plum, Unit price: € 3.00/kg')).toBeOnTheScreen();
});

test('marks one best value', async () => {
  await renderComparison(vine, plum);
  expect(await screen.findAllByText('Best value')).toHaveLength(1);
});

test('explains why different units have no best value', async () => {
  await renderComparison(vine, juice);
  expect(await screen.findByText(/sold in different units/)).toBeOnTheScreen();
  expect(screen.queryByText('Best value')).toBeNull();
});

test('leads to Offers when fewer than two offers remain', async () => {
  await renderComparison(vine, buildOffer());
  fireEvent.press(await screen.findByRole('button', { name: 'Browse offers' }));
  expect(await screen.findByLabelText('Search offers')).toBeOnTheScreen();
});

test('opens an offer, whose title the table may truncate', async () => {
  await renderComparison(vine, plum);
  fireEvent.press(await screen.findByText('Vine'));
  expect(await screen.findByText(/Show your card at the till/)).toBeOnTheScreen();
});
