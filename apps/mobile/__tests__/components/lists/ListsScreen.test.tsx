import { buildList } from '@dev/api/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { buildItems } from '@/__tests__/support/lists';
import { renderWithServices } from '@/__tests__/support/render';
import { ListsScreen } from '@/components/lists/ListsScreen';

function renderLists(...lists) {
  api.data.lists = lists;
  return renderWithServices(<ListsScreen />);
}

function buildJoinedList() {
  const members = [
    { userId: 'jonas', firstName: 'Jonas', role: 'owner' },
    { userId: api.data.profile.id, firstName: 'Mara', role: 'member' },
  ];
  return buildList({ ownerId: 'jonas', members });
}

test('counts open and ticked items', async () => {
  await renderLists(buildList({ items: buildItems(['Milk', 'Eggs', { text: 'Tea', ticked: true }]) }));

  expect(await screen.findByText('2 to buy · 1 ticked')).toBeOnTheScreen();
});

test('marks a shared list', async () => {
  await renderLists(buildJoinedList());

  expect(await screen.findByText('Shared · 2 people')).toBeOnTheScreen();
});

test.each([
  [' ', 'Give your list a name.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await renderLists();
  await pressButton('Create a list');

  fireEvent.changeText(screen.getByLabelText('List name'), name);
  await pressButton('Create list');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses list 51', async () => {
  await renderLists(...Array.from({ length: 50 }, () => buildList()));

  await pressButton('New list');

  expect(screen.getByText(/^You can have up to 50 lists/)).toBeOnTheScreen();
});

test('renames a list', async () => {
  await renderLists(buildList());
  await pressButton('Options for Weekly');
  await pressButton(/Rename list/);

  fireEvent.changeText(await screen.findByLabelText('List name'), ' Party ');
  await pressButton('Save');

  await waitFor(() => expect(api.data.lists).toMatchObject([{ name: 'Party' }]));
});

test.each([
  ['the owner deletes', buildList, 'Delete list', 'DELETE /lists/:id'],
  ['a member leaves', buildJoinedList, 'Leave list', 'DELETE /lists/:id/members/:userId'],
])('%s a list after confirming', async (_title, createList, label, expectedRoute) => {
  await renderLists(createList());
  await pressButton('Options for Weekly');
  await pressButton(new RegExp(label));
  await screen.findByRole('button', { name: 'Cancel' });

  await pressButton(label);

  await waitFor(() => expect(api.getRequests(expectedRoute)).toHaveLength(1));
  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});
