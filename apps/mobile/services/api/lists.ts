import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { ListInvite, ListItem, ListItemEdit, ShoppingList } from './types';

export function createListsApi(send: SendRequest) {
  return {
    fetchLists: () => fetchItems<ShoppingList>(send, { url: '/lists' }),
    fetchList: (listId: string) => send<ShoppingList>({ url: `/lists/${listId}` }),
    createList: (id: string, name: string) =>
      send<ShoppingList>({ method: 'POST', url: '/lists', data: { id, name } }),
    renameList: (listId: string, name: string) =>
      send<ShoppingList>({ method: 'PATCH', url: `/lists/${listId}`, data: { name } }),
    deleteList: (listId: string) => send({ method: 'DELETE', url: `/lists/${listId}` }),
    putItem: (listId: string, itemId: string, data: ListItemEdit) =>
      send<ListItem>({ method: 'PUT', url: `/lists/${listId}/items/${itemId}`, data }),
    createInvite: (listId: string) => send<ListInvite>({ method: 'POST', url: `/lists/${listId}/invites` }),
    joinList: (code: string) => send<ShoppingList>({ method: 'POST', url: '/lists/join', data: { code } }),
    removeMember: (listId: string, userId: string) =>
      send({ method: 'DELETE', url: `/lists/${listId}/members/${userId}` }),
  };
}
