import { randomUUID } from 'expo-crypto';

import type * as Api from '@/services/api/types';

import { getRelativeDate, RETAILER_TIMEZONE } from './dates';

export const SHOPPER_ID = '00000000-0000-4000-8000-000000000001';

export const getTimestamp = () => new Date().toISOString();

const getValidity = () => ({ validFrom: getRelativeDate(-1), validTo: getRelativeDate(10) });

/** Defaults are independent: overriding a price does not recompute a saving. */
function defineBuilder<Value>(getDefaults: () => Value) {
  return (overrides: Partial<Value> = {}): Value => ({ ...getDefaults(), ...overrides });
}

export const buildProfile = defineBuilder<Api.Profile>(() => ({
  id: SHOPPER_ID,
  email: 'mara@example.com',
  firstName: 'Mara',
  preferredStoreId: null,
  notifyConsent: false,
  hasPassword: false,
  isSetupComplete: true,
  retailerTimezone: RETAILER_TIMEZONE,
  createdAt: getTimestamp(),
}));

export const buildStore = defineBuilder<Api.Store>(() => ({
  id: randomUUID(),
  code: 'RIV',
  name: 'Damson Riverside',
  city: 'Hamburg',
  postcode: '20457',
}));

export const buildOffer = defineBuilder<Api.Offer>(() => ({
  id: randomUUID(),
  productRef: '4001',
  title: 'Strawberries',
  category: 'Fruit & veg',
  imageUrl: null,
  regularPriceCents: 400,
  offerPriceCents: 300,
  savingCents: 100,
  discountPercent: 25,
  unitSize: 0.5,
  unit: 'kg',
  unitPriceCents: 600,
  keywords: [],
  ...getValidity(),
}));

export const buildCoupon = defineBuilder<Api.Coupon>(() => ({
  id: randomUUID(),
  title: 'Ground coffee',
  type: 'fixed',
  valueCents: 100,
  percent: null,
  minSpendCents: null,
  productRefs: ['5001'],
  keywords: [],
  imageUrl: null,
  isFeatured: false,
  maxUsesPerUser: 1,
  usesCount: 0,
  state: 'available',
  savedCents: 0,
  offerSavings: [],
  ...getValidity(),
}));

export const buildRedemption = defineBuilder<Api.SavingsPage['items'][number]>(() => ({
  id: randomUUID(),
  receiptId: randomUUID(),
  type: 'offer',
  couponId: null,
  offerId: null,
  title: 'Strawberries',
  storeName: 'Damson Riverside',
  savedCents: 100,
  scannedAt: getTimestamp(),
}));

export const buildReceipt = defineBuilder<Api.Receipt>(() => ({
  id: randomUUID(),
  storeName: 'Damson Riverside',
  scannedAt: getTimestamp(),
  reportedAt: getTimestamp(),
  totalCents: 400,
  savedCents: 100,
  voucherCents: 0,
  payableCents: 300,
  pointsEarned: 3,
  isVoided: false,
  discounts: [
    { type: 'offer', sourceId: randomUUID(), title: 'Strawberries', amountCents: 100, quantity: 1 },
  ],
  lines: [
    {
      productRef: '4001',
      title: 'Strawberries',
      quantity: 1,
      amountCents: 400,
      payableCents: 300,
      isEligible: true,
    },
  ],
  unappliedCoupons: [],
  campaigns: [],
}));

export const buildPointsEntry = defineBuilder<Api.PointsEntry>(() => ({
  id: randomUUID(),
  delta: 100,
  reason: 'purchase',
  title: null,
  createdAt: getTimestamp(),
}));

export const buildCampaign = defineBuilder<Api.Campaign>(() => ({
  id: randomUUID(),
  title: 'Breakfast club',
  type: 'stamps',
  goal: 10,
  bonusPoints: 250,
  minSpendCents: null,
  imageUrl: null,
  count: 6,
  isCompleted: false,
  ...getValidity(),
}));

export const buildReward = defineBuilder<Api.Reward>(() => ({
  id: randomUUID(),
  title: 'Free croissant',
  pointCost: 150,
  valueCents: null,
  productRef: '6001',
  imageUrl: null,
  validTo: getRelativeDate(30),
}));

export const buildVoucher = defineBuilder<Api.Voucher>(() => ({
  id: randomUUID(),
  rewardId: null,
  title: 'Free baguette',
  imageUrl: null,
  state: 'issued',
  issuedAt: getTimestamp(),
  validTo: getRelativeDate(30),
}));

export const buildRecipe = defineBuilder<Api.Recipe>(() => ({
  id: randomUUID(),
  title: 'Tomato spaghetti',
  occasion: 'quick',
  minutes: 20,
  servings: 2,
  imageUrl: null,
  steps: ['Boil the pasta.', 'Toss it with the basil.'],
  ingredients: [
    { name: 'pasta', amount: 200, unit: 'g' },
    { name: 'basil', amount: null, unit: null },
  ],
}));

export const buildListItem = defineBuilder<Api.ListItem>(() => ({
  id: randomUUID(),
  text: 'Milk',
  quantity: null,
  ticked: false,
  deleted: false,
  sourceType: 'manual',
  sourceId: null,
  tickedBy: null,
  updatedBy: SHOPPER_ID,
  createdAt: getTimestamp(),
  updatedAt: getTimestamp(),
  revision: 1,
}));

export const buildList = defineBuilder<Api.ShoppingList>(() => ({
  id: randomUUID(),
  name: 'Weekly',
  ownerId: SHOPPER_ID,
  createdAt: getTimestamp(),
  updatedAt: getTimestamp(),
  revision: 1,
  members: [{ userId: SHOPPER_ID, firstName: 'Mara', role: 'owner' }],
  items: [],
}));

export const buildNotification = defineBuilder<Api.Notification>(() => ({
  id: randomUUID(),
  kind: 'campaign_started',
  title: 'Breakfast club has started',
  body: 'Collect a stamp with every shop.',
  path: '/loyalty',
  createdAt: getTimestamp(),
  isRead: false,
}));
