import { buildList } from '@dev/api/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { renderList } from '@/__tests__/support/lists';
import { MembersScreen } from '@/components/lists/MembersScreen';

function renderMembers(overrides = {}) {
  const list = buildList(overrides);
  list.members.push({ userId: 'jonas', firstName: 'Jonas', role: 'member' });
  return renderList(list, MembersScreen);
}

test('the owner removes a member after confirming', async () => {
  await renderMembers();

  await pressButton('Remove Jonas');
  await pressButton('Remove');

  expect(await screen.findByText('Weekly · 1 of 8 members')).toBeOnTheScreen();
});

test('a removal without a connection says so', async () => {
  await renderMembers();
  api.failRoute('*', 'network');

  await pressButton('Remove Jonas');
  await pressButton('Remove');

  expect(await screen.findByText('Removing a member needs a connection.')).toBeOnTheScreen();
});

test('a member can neither remove nor invite', async () => {
  await renderMembers({ ownerId: 'lena' });

  expect(screen.queryAllByRole('button', { name: /Remove|Invite/ })).toEqual([]);
});
