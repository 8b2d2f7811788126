import { buildList } from '@dev/api/builders';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { renderList } from '@/__tests__/support/lists';
import { emitStreamEvent } from '@/__tests__/support/sockets';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CREATE_INVITE = 'POST /lists/:id/invites';
const buildMember = (firstName) => ({ userId: firstName, firstName, role: 'member' });

async function openInvite(list = buildList()) {
  const result = await renderList(list);
  await pressButton('Share');
  await screen.findByText('K7MQ4XWP');
  return result;
}

test('hands the link and the code to the share sheet', async () => {
  const { adapters } = await openInvite();

  await pressButton('Send invite');

  expect(adapters.sharing.texts).toEqual([
    `Join my shopping list “Weekly” on Damson: ${api.url}/join/K7MQ4XWP\nOr enter the code K7MQ4XWP in the app.`,
  ]);
});

test('copies the code', async () => {
  await openInvite();

  await pressButton('Copy code');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7MQ4XWP');
});

test('withdraws the code once someone has joined', async () => {
  const list = buildList();
  await openInvite(list);

  Object.assign(list, { members: [...list.members, buildMember('Jonas')], revision: 2 });
  act(() => emitStreamEvent(`/lists/${list.id}/stream`, 'list'));

  expect(await screen.findByText('Jonas has joined your list.')).toBeOnTheScreen();
});

test('retries after a server error', async () => {
  await renderList();
  const restoreRoute = api.failRoute(CREATE_INVITE);
  await pressButton('Share');
  await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('K7MQ4XWP')).toBeOnTheScreen();
});

test('says that sharing needs a connection', async () => {
  await renderList();
  api.failRoute('*', 'network');

  await pressButton('Share');

  expect(await screen.findByText(/^Sharing needs a connection/)).toBeOnTheScreen();
});

test('explains the limit of 8 members', async () => {
  const list = buildList();
  list.members.push(...Array.from('ABCDEFG', buildMember));
  await renderList(list);

  await pressButton('Share');

  expect(screen.getByText(/^A list can have up to 8 members/)).toBeOnTheScreen();
});

test('offers Share to the owner only', async () => {
  await renderList(buildList({ ownerId: 'jonas' }));

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
