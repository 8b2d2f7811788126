import { buildList, buildListItem } from '@dev/api/builders';
import { screen } from '@testing-library/react-native';

import { ListGate } from '@/components/lists/ListGate';
import { ListScreen } from '@/components/lists/ListScreen';

import { api } from './api';
import { renderWithServices } from './render';

/** Builds items in the given order. A string stands for an item's text. */
export function buildItems(items) {
  return items.map((item, index) =>
    buildListItem({
      createdAt: new Date(index).toISOString(),
      ...(typeof item === 'string' ? { text: item } : item),
    }),
  );
}

export const buildNumberedItems = (count: number) =>
  buildItems(Array.from({ length: count }, (_, index) => `Item ${index}`));

/** Puts `list` on the server and opens it. */
export async function renderList(list = buildList(), component = ListScreen) {
  api.data.lists = [list];
  const result = await renderWithServices(<ListGate listId={list.id} component={component} />);
  await screen.findAllByText(new RegExp(list.name));
  return result;
}

/** The undeleted items that the server holds for the list named `name`. */
export function getServerItems(name = 'Weekly') {
  return api.data.lists.find((list) => list.name === name)?.items.filter((item) => !item.deleted);
}
