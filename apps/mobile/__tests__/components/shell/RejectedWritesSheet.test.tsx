import { buildList } from '@dev/api/builders';
import { screen } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { RejectedWritesSheet } from '@/components/shell/RejectedWritesSheet';
import { createListActions } from '@/services/sync/listActions';

test.each([
  [{ status: 409, code: 'list_full' }, 'The list is full. It holds 300 items.'],
  [{ status: 404, code: 'not_found' }, 'The list was deleted, or you’re no longer a member.'],
])('a write rejected with %j names its item and the reason', async (fault, expectedReason) => {
  api.failRoute('PUT /lists/:id/items/:itemId', fault);
  const { services } = await renderWithServices(<RejectedWritesSheet />);

  createListActions(services.writeQueue).addItems(buildList().id, [{ text: 'Milk', quantity: null }]);

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});
