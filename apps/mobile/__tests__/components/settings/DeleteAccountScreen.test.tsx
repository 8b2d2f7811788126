import { buildList, SHOPPER_ID } from '@dev/api/builders';
import { screen, userEvent } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { DeleteAccountScreen } from '@/components/settings/DeleteAccountScreen';
import { useSessionStore } from '@/stores/sessionStore';

async function submitDeletion(confirmation: string) {
  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

test('the button stays disabled without the confirmation word', async () => {
  await renderWithServices(<DeleteAccountScreen />);

  await submitDeletion('delet');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the confirmation word, in any letter case, deletes the account', async () => {
  await renderWithServices(<DeleteAccountScreen />);

  await submitDeletion('Delete ');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('a failed deletion keeps the session and says why', async () => {
  api.failRoute('DELETE /me', { status: 503, code: 'service_unavailable' });
  await renderWithServices(<DeleteAccountScreen />);

  await submitDeletion('DELETE');

  expect(await screen.findByText(/busy right now/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('only the shared lists that the shopper owns are named', async () => {
  const members = [
    { userId: SHOPPER_ID, firstName: 'Mara', role: 'owner' },
    { userId: 'jonas', firstName: 'Jonas', role: 'member' },
  ];
  api.data.lists = [
    buildList({ name: 'Family', members }),
    buildList({ name: 'Private' }),
    buildList({ name: 'Office', ownerId: 'jonas', members }),
  ];
  await renderWithServices(<DeleteAccountScreen />);

  expect(await screen.findByText('Family')).toBeOnTheScreen();
  expect(screen.queryByText(/Private|Office/)).toBeNull();
});
