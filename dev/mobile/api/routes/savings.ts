import type { Receipt, ReceiptPage, SavingsPage } from '@/services/api/types';

import { getById, getPage, type Routes } from '../routing';

export const savingsRoutes: Routes = {
  'GET /me/savings': (context): SavingsPage => {
    const { redemptions } = context.data;
    const totalCents = redemptions.reduce((sum, redemption) => sum + redemption.savedCents, 0);
    return { totalCents, ...getPage(redemptions, context) };
  },
  'GET /me/savings/months': ({ data }) => ({ items: data.monthlySavings }),
  'GET /me/receipts': (context): ReceiptPage => getPage(context.data.receipts, context),
  'GET /me/receipts/:id': ({ data, params }): Receipt => getById(data.receipts, params.id),
};
