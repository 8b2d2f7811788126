import { buildCoupon, buildOffer } from '@dev/api/builders';
import { getRelativeDate } from '@dev/api/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CouponList } from '@/components/coupons/CouponList';

import { api } from '../../support/api';
import { renderApp, renderWithServices } from '../../support/render';

const ACTIVATION_ROUTE = 'POST /coupons/:id/activate';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function renderCoupons(...fields) {
  api.data.coupons = fields.map(buildCoupon);
  await renderWithServices(<CouponList />);
}

describe('the list', () => {
  test.each([
    ['Activated', { state: 'activated' }],
    ['Used', { state: 'used_up' }],
    ['Expired', { state: 'expired' }],
    ['Expired', { state: 'available', validTo: getRelativeDate(-1) }],
  ])('shows %s and no Activate button for %j', async (label, fields) => {
    await renderCoupons(fields);
    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Activate / })).toBeNull();
  });

  test.each([
    [0, 'Last day'],
    [2, '2 days left'],
    [4, /^Until /],
  ])('words an expiry in %d days', async (dayCount, expected) => {
    await renderCoupons({ validTo: getRelativeDate(dayCount) });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('says when there are no coupons', async () => {
    await renderCoupons();
    expect(await screen.findByText('No coupons right now')).toBeOnTheScreen();
  });
});

describe('activation', () => {
  test('is shown and announced once the server confirms it', async () => {
    await renderCoupons({});
    await press('Activate € 1.00 off Ground coffee');
    expect(await screen.findByText('Activated')).toBeOnTheScreen();
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Ground coffee coupon activated',
      ),
    );
  });

  test('of all coupons sends only the available ones', async () => {
    await renderCoupons({}, {}, { state: 'activated' }, { state: 'expired' });
    await press('Activate all');
    expect(await screen.findByText('3 of 3 activated')).toBeOnTheScreen();
    expect(api.getRequests(ACTIVATION_ROUTE)).toHaveLength(2);
  });

  test.each([
    ['the network', 'network'],
    ['the server', { status: 503, code: 'service_unavailable' }],
  ])('reads as waiting while %s fails', async (_cause, fault) => {
    api.failRoute(ACTIVATION_ROUTE, fault);
    await renderCoupons({});
    await press('Activate all');
    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(screen.queryByText('Activated')).toBeNull();
  });
});

describe('the detail', () => {
  test.each([
    [0, 'Not yet used'],
    [100, '€ 1.00 saved'],
  ])('shows savings of %d cents', async (savedCents, expected) => {
    api.data.coupons = [buildCoupon({ id: 'coffee', savedCents })];
    await renderApp('/coupons/coffee');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('leads to an offer that the coupon reduces further', async () => {
    const offer = buildOffer();
    api.data.offers = [offer];
    api.data.coupons = [
      buildCoupon({ id: 'berries', offerSavings: [{ offerId: offer.id, packSavingCents: 45 }] }),
    ];
    await renderApp('/coupons/berries');
    await press(/saves another € 0.45/);
    expect(await screen.findByText('You save € 1.00')).toBeOnTheScreen();
  });

  test('leads to the list when the coupon is gone', async () => {
    await renderApp('/coupons/unknown');
    await press('See all coupons');
    expect(await screen.findByText('No coupons right now')).toBeOnTheScreen();
  });
});
