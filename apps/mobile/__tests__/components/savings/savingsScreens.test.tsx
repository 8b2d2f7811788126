import { buildReceipt, buildRedemption } from '@dev/api/builders';
import { screen } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { ReceiptScreen } from '@/components/savings/ReceiptScreen';
import { SavingsScreen } from '@/components/savings/SavingsScreen';

async function renderReceipt(overrides) {
  api.data.receipts = [buildReceipt(overrides)];
  await renderWithServices(<ReceiptScreen receiptId={api.data.receipts[0].id} />);
}

describe('Savings history', () => {
  test('shows the total', async () => {
    api.data.redemptions = [buildRedemption({ savedCents: 2340 })];
    await renderWithServices(<SavingsScreen />);

    expect(await screen.findByText('€ 23.40')).toBeOnTheScreen();
  });

  test("groups a transaction's redemptions under its store", async () => {
    api.data.receipts = [buildReceipt()];
    await renderWithServices(<SavingsScreen />);

    expect(await screen.findByRole('button', { name: /Damson Riverside/ })).toHaveTextContent(/Strawberries/);
  });

  test('marks a voided transaction instead of listing its saving', async () => {
    api.data.receipts = [buildReceipt({ isVoided: true })];
    await renderWithServices(<SavingsScreen />);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('€ 1.00')).toBeNull();
  });

  test('describes the chart to screen readers', async () => {
    api.data.monthlySavings = [{ month: '2027-01', savedCents: 270 }];
    await renderWithServices(<SavingsScreen />);

    expect(await screen.findByLabelText('Savings by month. January: € 2.70')).toBeOnTheScreen();
  });
});

describe('a receipt', () => {
  test.each([
    [{ reason: 'min_spend_not_met', shortfallCents: 80, minSpendCents: 4000 }, '€ 0.80 short of € 40.00'],
    [{ reason: 'product_not_in_basket' }, 'Not in your basket'],
    [{ reason: 'better_discount_applied' }, 'Another saving was better'],
    [{ reason: 'not_applied_by_till' }, 'The till didn’t deduct it'],
  ])('explains %j as "%s"', async (coupon, expectedText) => {
    await renderReceipt({ unappliedCoupons: [{ couponId: '1', title: 'Cheese', ...coupon }] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('names the campaigns when a basket earned several stamps', async () => {
    const credit = { type: 'stamps', count: 1, goal: 10, bonusPoints: 0 };
    await renderReceipt({
      campaigns: ['Breakfast club', 'Regulars'].map((title) => ({ ...credit, campaignId: title, title })),
    });

    expect(await screen.findByText('Stamp 1/10 · Breakfast club')).toBeOnTheScreen();
  });

  test('names a line without a title by its reference', async () => {
    await renderReceipt({ lines: [{ ...buildReceipt().lines[0], title: null }] });

    expect(await screen.findByText('Item 4001')).toBeOnTheScreen();
  });

  test('that is not found leads back to the history', async () => {
    await renderWithServices(<ReceiptScreen receiptId="unknown" />);

    expect(await screen.findByRole('button', { name: 'See savings history' })).toBeOnTheScreen();
  });
});
