import { buildList, buildListItem, buildReceipt } from '@dev/api/builders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp, renderWithServices } from '@/__tests__/support/render';
import { emitStreamEvent } from '@/__tests__/support/sockets';
import { ScanResultSheet } from '@/components/card/ScanResultSheet';
import { queryKeys } from '@/services/cache/queryKeys';

const HEADLINE = { name: 'You saved € 1.00' };

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderLoadedSheet() {
  const { services } = await renderWithServices(<ScanResultSheet isEnabled />);
  await waitFor(() => expect(services.queryClient.getQueryData(queryKeys.recentReceipts)).toBeDefined());
}

test('a receipt event opens the result on Card', async () => {
  await renderApp('/card');
  await screen.findByLabelText('Your personal QR code');

  api.data.receipts = [buildReceipt()];
  emitStreamEvent('/me/stream', 'receipt');

  expect(await screen.findByRole('heading', HEADLINE)).toBeOnTheScreen();
});

test.each([
  ['an old scan', { scannedAt: new Date(Date.now() - 3_600_000).toISOString() }],
  ['a voided scan', { isVoided: true }],
])('%s is not shown', async (_, overrides) => {
  api.data.receipts = [buildReceipt(overrides)];
  await renderLoadedSheet();

  expect(api.getRequests('GET /me/receipts/:id')).toEqual([]);
  expect(screen.queryByRole('heading', HEADLINE)).toBeNull();
});

test('a closed result stays closed after a restart', async () => {
  api.data.receipts = [buildReceipt()];
  await renderLoadedSheet();
  await pressButton('Done');

  screen.unmount();
  await renderLoadedSheet();

  expect(screen.queryByRole('heading', HEADLINE)).toBeNull();
});

describe('with a bought item on a list', () => {
  const getTickedTexts = () => api.data.lists[1].items.filter((item) => item.ticked).map((item) => item.text);

  beforeEach(async () => {
    api.data.receipts = [buildReceipt()];
    api.data.lists = [
      buildList({ name: 'Party', items: [buildListItem({ text: 'Crisps' })] }),
      buildList({ items: [buildListItem({ text: 'strawberry' }), buildListItem({ text: 'Eggs' })] }),
    ];
    await renderLoadedSheet();
  });

  test('names what is still to buy', async () => {
    expect(await screen.findByText('Still to buy: Eggs')).toBeOnTheScreen();
  });

  test('one tap ticks it', async () => {
    await pressButton('Tick 1 item on Weekly');

    await waitFor(() => expect(getTickedTexts()).toEqual(['strawberry']));
  });

  test('Undo opens it again', async () => {
    await pressButton('Tick 1 item on Weekly');
    await waitFor(() => expect(getTickedTexts()).toHaveLength(1));

    await pressButton('Undo');

    await waitFor(() => expect(getTickedTexts()).toEqual([]));
  });
});
