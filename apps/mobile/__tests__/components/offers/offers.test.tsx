import { buildCoupon, buildOffer } from '@dev/api/builders';
import { getRelativeDate } from '@dev/api/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import OffersScreen from '@/app/(shopper)/(tabs)/offers';

import { api } from '../../support/api';
import { renderApp, renderWithServices } from '../../support/render';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const getTitles = () =>
  screen.queryAllByLabelText(/, was /).map((card) => card.props.accessibilityLabel.split(',')[0]);
const buildOffers = (count) =>
  Array.from({ length: count }, (_, index) => buildOffer({ title: `Product ${index}` }));

async function renderOffers(offers) {
  api.data.offers = offers;
  await renderWithServices(<OffersScreen />);
  await screen.findByLabelText('Search offers');
}

const strawberries = buildOffer({ title: 'Strawberries', discountPercent: 40, offerPriceCents: 300 });
const cream = buildOffer({
  title: 'Crème fraîche',
  category: 'Dairy',
  discountPercent: 10,
  offerPriceCents: 99,
});

describe('the grid', () => {
  test('describes an offer in full to screen readers', async () => {
    await renderOffers([buildOffer()]);
    expect(
      screen.getByRole('button', {
        name: /^Strawberries, € 3.00, was € 4.00, 25% off, 500 g · € 6.00\/kg, valid \d/,
      }),
    ).toBeOnTheScreen();
  });

  test('hides an offer that has ended', async () => {
    await renderOffers([strawberries, buildOffer({ title: 'Ended', validTo: getRelativeDate(-1) })]);
    expect(getTitles()).toEqual(['Strawberries']);
  });

  test('mounts only the visible rows of 2,000 offers', async () => {
    await renderOffers(buildOffers(2000));
    expect(getTitles().length).toBeGreaterThan(0);
    expect(getTitles().length).toBeLessThan(40);
  });

  test('filters by text', async () => {
    await renderOffers([strawberries, cream]);
    fireEvent.changeText(screen.getByLabelText('Search offers'), 'creme');
    await waitFor(() => expect(getTitles()).toEqual(['Crème fraîche']));
  });

  test('filters by category', async () => {
    await renderOffers([strawberries, cream]);
    await press('radio', 'Dairy');
    await waitFor(() => expect(getTitles()).toEqual(['Crème fraîche']));
  });

  test('sorting by price brings the cheapest offer into view', async () => {
    await renderOffers([...buildOffers(50), cream]);
    expect(getTitles()).not.toContain('Crème fraîche');
    await press('button', 'Sort by: Discount');
    await press('radio', 'Lowest price first');
    await waitFor(() => expect(getTitles()).toContain('Crème fraîche'));
  });

  test('a search without results leads back to all offers', async () => {
    await renderOffers([strawberries]);
    fireEvent.changeText(screen.getByLabelText('Search offers'), 'caviar');
    await press('button', 'Show all offers');
    expect(await screen.findByText('Strawberries')).toBeOnTheScreen();
  });

  test('says when the store has no offers', async () => {
    await renderWithServices(<OffersScreen />);
    expect(await screen.findByText('No offers for this store right now')).toBeOnTheScreen();
  });
});

describe('choosing offers to compare', () => {
  async function chooseOffers(count) {
    await renderOffers(buildOffers(5));
    await press('button', 'Compare');
    for (let index = 0; index < count; index++) await press('checkbox', new RegExp(`^Product ${index}`));
  }

  test('needs two', async () => {
    await chooseOffers(1);
    expect(screen.getByText('Choose another offer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Compare/ })).toBeNull();
  });

  test('ends from the bar, which stays in view while the grid scrolls', async () => {
    await chooseOffers(2);
    await press('button', 'Stop comparing');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('ends on the Android back button', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await chooseOffers(1);
    const [, onBackPress] = addEventListener.mock.lastCall;
    act(() => void onBackPress());
    platform.restore();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('refuses a fifth and says why', async () => {
    await chooseOffers(5);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
    expect(screen.getByText(/up to 4 offers/)).toBeOnTheScreen();
  });
});

describe('the offer sheet', () => {
  test('opens from a card', async () => {
    await renderOffers([strawberries]);
    await press('button', /^Strawberries/);
    expect(await screen.findByText('You save € 1.00')).toBeOnTheScreen();
  });

  test('leads to a coupon for the same product', async () => {
    api.data.offers = [strawberries];
    api.data.coupons = [buildCoupon({ productRefs: [strawberries.productRef] })];
    await renderApp(`/offers?offerId=${strawberries.id}`);
    await press('button', /Extra € 1.00 off with a coupon/);
    expect(await screen.findByText('Not yet used')).toBeOnTheScreen();
  });

  test('explains a link to an offer that is gone', async () => {
    await renderApp('/offers?offerId=unknown');
    expect(await screen.findByText('This offer isn’t available')).toBeOnTheScreen();
  });
});
