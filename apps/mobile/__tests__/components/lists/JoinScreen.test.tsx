import { buildList } from '@dev/api/builders';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { api } from '@/__tests__/support/api';
import { renderApp, renderWithServices } from '@/__tests__/support/render';
import { JoinScreen } from '@/components/lists/JoinScreen';

const pressJoin = async () => userEvent.press(await screen.findByRole('button', { name: 'Join list' }));

test('a link opened while the app runs leads to the list in one tap', async () => {
  api.data.invitedLists = { K7MQ4XWP: buildList({ name: 'Party', ownerId: 'jonas', members: [] }) };
  await renderApp('/recipes');

  act(() => router.navigate('/join/K7MQ4XWP'));
  await pressJoin();

  expect(await screen.findByRole('heading', { name: 'Party' })).toBeOnTheScreen();
});

test('refuses an incomplete code without a request', async () => {
  await renderWithServices(<JoinScreen linkCode="K7MQ" />);

  await pressJoin();

  expect(await screen.findByText('An invite code has 8 letters and numbers.')).toBeOnTheScreen();
  expect(api.getRequests('POST /lists/join')).toEqual([]);
});

test.each([
  [{ status: 409, code: 'member_limit_reached' }, /8 members/],
  [{ status: 429, code: 'rate_limited' }, /Too many attempts/],
  ['network' as const, /^Joining needs a connection/],
])('explains the failure %j', async (fault, expectedMessage) => {
  await renderWithServices(<JoinScreen linkCode="K7MQ4XWP" />);
  api.failRoute('*', fault);

  await pressJoin();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
