import { buildCoupon, buildList, buildListItem, buildOffer, buildRecipe } from '@dev/api/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { launchServices, launchSignedIn, readStorageText } from '@/__tests__/support/services';
import { RequestError } from '@/services/api/errors';
import { CACHE_BUDGET_BYTES } from '@/services/cache/cachePersistence';
import { queryKeys } from '@/services/cache/queryKeys';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const ANDROID_DATABASE_LIMIT_BYTES = 6 * 1024 * 1024;
const MAX_QUEUE_BYTES = 1_800_000;
const IMAGE_URL = `https://api.damson.example/media/${'0'.repeat(32)}.webp`;

const repeat = (count, build) => Array.from({ length: count }, build);
const buildOffers = (count) =>
  repeat(count, (_, index) =>
    buildOffer({
      productRef: '4006381333931',
      title: `Organic vine tomatoes, no. ${index}`,
      imageUrl: IMAGE_URL,
      keywords: ['tomato', 'vine tomato'],
    }),
  );

/** Caches `data` and waits until storage holds `marker`. */
async function saveData({ queryClient }, queryKey, data, marker) {
  queryClient.setQueryData(queryKey, data);
  await waitFor(async () => expect(await readStorageText()).toContain(marker));
}

const relaunchAndRead = async (queryKey) => (await launchServices()).queryClient.getQueryData(queryKey);

test('the budgets and a full write queue fit Android together', () => {
  const cacheBytes = Object.values(CACHE_BUDGET_BYTES).reduce((sum, bytes) => sum + bytes);
  expect(cacheBytes + MAX_QUEUE_BYTES).toBeLessThan(ANDROID_DATABASE_LIMIT_BYTES);
});

test('every resource has a budget', () => {
  const resources = Object.values(queryKeys).map((key) => (typeof key === 'function' ? key(null) : key)[0]);
  expect(new Set(resources)).toEqual(new Set(Object.keys(CACHE_BUDGET_BYTES)));
});

test.each([
  ['5,000 offers', queryKeys.offers(null), () => buildOffers(5_000)],
  ['100 coupons', queryKeys.coupons, () => repeat(100, () => buildCoupon({ imageUrl: IMAGE_URL }))],
  [
    '180 recipes',
    queryKeys.recipes,
    () => repeat(180, () => buildRecipe({ steps: Array(8).fill('a'.repeat(200)) })),
  ],
  [
    '30 lists of 50 items',
    queryKeys.lists,
    () => repeat(30, () => buildList({ items: repeat(50, () => buildListItem()) })),
  ],
])('%s are restored whole', async (_, queryKey, buildData) => {
  const data = buildData();
  await saveData(await launchSignedIn(), queryKey, data, data.at(-1).id);
  expect(await relaunchAndRead(queryKey)).toEqual(data);
});

test("no row exceeds Android's limit", async () => {
  const offers = buildOffers(5_000);
  await saveData(await launchSignedIn(), queryKeys.offers(null), offers, offers.at(-1).id);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(
    ANDROID_ROW_LIMIT_BYTES,
  );
});

test('a short value replaces a long one without remains', async () => {
  const services = await launchSignedIn();
  const [manyOffers, fewOffers] = [buildOffers(3_000), buildOffers(1)];
  await saveData(services, queryKeys.offers(null), manyOffers, manyOffers.at(-1).id);
  await saveData(services, queryKeys.offers(null), fewOffers, fewOffers[0].id);
  expect(await relaunchAndRead(queryKeys.offers(null))).toEqual(fewOffers);
});

test("over its budget, a resource drops the previous store's offers", async () => {
  const services = await launchSignedIn();
  const [oldOffers, newOffers] = [buildOffers(4_000), buildOffers(4_000)];
  await saveData(services, queryKeys.offers('old-store'), oldOffers, oldOffers[0].id);
  await saveData(services, queryKeys.offers('new-store'), newOffers, newOffers[0].id);
  expect(await relaunchAndRead(queryKeys.offers('old-store'))).toBeUndefined();
});

test('a copy that is a year old is restored', async () => {
  await saveData(await launchSignedIn(), queryKeys.card, { qrPayload: 'MKG1:old' }, 'MKG1:old');
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 365 * 86_400_000);
  const card = await relaunchAndRead(queryKeys.card);
  dateNow.mockRestore();
  expect(card).toEqual({ qrPayload: 'MKG1:old' });
});

test('data whose latest refetch failed is still saved', async () => {
  const services = await launchSignedIn();
  services.queryClient.setQueryData(queryKeys.totalSavings, 2340);
  const queryFn = () => Promise.reject(new RequestError(null, 'no_connection'));
  await services.queryClient.prefetchQuery({ queryKey: queryKeys.totalSavings, queryFn, staleTime: 0 });
  await saveData(services, queryKeys.monthlySavings, [{ month: '2027-01', savedCents: 0 }], 'savedCents');
  expect(await relaunchAndRead(queryKeys.totalSavings)).toBe(2340);
});

test('a save that is still scheduled at sign-out stores nothing personal', async () => {
  const { queryClient, session } = await launchSignedIn();
  jest.useFakeTimers();
  // The second save waits for the first.
  queryClient.setQueryData(queryKeys.lists, [buildList({ name: 'Weekly' })]);
  queryClient.setQueryData(queryKeys.lists, [buildList({ name: 'Party' })]);

  await session.eraseLocalData();
  await jest.advanceTimersByTimeAsync(100);
  jest.useRealTimers();

  expect(await readStorageText()).not.toMatch(/Weekly|Party/);
});
