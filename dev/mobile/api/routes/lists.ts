import type { ListInvite, ListItem, ListItemEdit, ListMember, ShoppingList } from '@/services/api/types';

import { buildList, buildListItem, getTimestamp } from '../builders';
import type { ApiData } from '../data';
import { ApiFailure, getById, type Routes } from '../routing';

const EDITABLE_FIELDS = ['text', 'quantity', 'ticked', 'deleted'] as const;
const INVITE_CODE = 'K7MQ4XWP';
const INVITE_LIFETIME_MS = 48 * 3_600_000;

function omitDeletedItems(list: ShoppingList): ShoppingList {
  return { ...list, items: list.items.filter((item) => !item.deleted) };
}

function recordChange(list: ShoppingList): void {
  list.revision += 1;
  list.updatedAt = getTimestamp();
}

function buildMember({ profile }: ApiData, role: ListMember['role']): ListMember {
  return { userId: profile.id, firstName: profile.firstName, role };
}

/** Edits apply in arrival order: resolving conflicts by timestamp is tested on the real server. */
function applyEdit(list: ShoppingList, itemId: string, edit: ListItemEdit, userId: string): ListItem {
  let item = list.items.find(({ id }) => id === itemId);
  const changedFields = (item && edit.changedFields) ?? EDITABLE_FIELDS;
  if (!item) {
    const { sourceType = 'manual', sourceId = null, updatedAt } = edit;
    item = buildListItem({ id: itemId, sourceType, sourceId, createdAt: updatedAt });
    list.items.push(item);
  }
  recordChange(list);
  Object.assign(item, Object.fromEntries(changedFields.map((field) => [field, edit[field]])));
  if (changedFields.includes('ticked')) item.tickedBy = item.ticked ? userId : null;
  return Object.assign(item, { updatedBy: userId, updatedAt: edit.updatedAt, revision: list.revision });
}

export const listRoutes: Routes = {
  'GET /lists': ({ data }) => ({ items: data.lists.map(omitDeletedItems) }),
  'GET /lists/:id': ({ data, params }) => omitDeletedItems(getById(data.lists, params.id)),
  'GET /lists/:id/items': ({ data, params }) => ({
    items: omitDeletedItems(getById(data.lists, params.id)).items,
  }),
  'POST /lists': ({ data, body }) => {
    const { id, name } = body as Pick<ShoppingList, 'id' | 'name'>;
    if (!data.lists.some((list) => list.id === id)) {
      data.lists.push(
        buildList({ id, name, ownerId: data.profile.id, members: [buildMember(data, 'owner')] }),
      );
    }
    return omitDeletedItems(getById(data.lists, id));
  },
  'PATCH /lists/:id': ({ data, params, body }) => {
    const list = getById(data.lists, params.id);
    list.name = (body as Pick<ShoppingList, 'name'>).name;
    recordChange(list);
    return omitDeletedItems(list);
  },
  'DELETE /lists/:id': ({ data, params }) => {
    const list = getById(data.lists, params.id);
    if (list.ownerId !== data.profile.id) throw new ApiFailure(403, 'not_list_owner');
    data.lists = data.lists.filter((other) => other !== list);
  },
  'PUT /lists/:id/items/:itemId': ({ data, params, body }) =>
    applyEdit(getById(data.lists, params.id), String(params.itemId), body as ListItemEdit, data.profile.id),
  'DELETE /lists/:id/members/:userId': ({ data, params }) => {
    const list = getById(data.lists, params.id);
    if (params.userId === list.ownerId) throw new ApiFailure(409, 'owner_cannot_leave');
    list.members = list.members.filter((member) => member.userId !== params.userId);
    recordChange(list);
    if (params.userId === data.profile.id) data.lists = data.lists.filter((other) => other !== list);
  },
  'POST /lists/:id/invites': ({ data, params }): ListInvite => {
    if (getById(data.lists, params.id).ownerId !== data.profile.id)
      throw new ApiFailure(403, 'not_list_owner');
    const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
    return { code: INVITE_CODE, expiresAt, url: `/join/${INVITE_CODE}` };
  },
  'POST /lists/join': ({ data, body }) => {
    const code = (body as { code: string }).code.toUpperCase();
    const list = data.invitedLists[code];
    if (!list) throw new ApiFailure(404, 'invite_invalid');
    delete data.invitedLists[code];
    list.members.push(buildMember(data, 'member'));
    recordChange(list);
    data.lists.push(list);
    return omitDeletedItems(list);
  },
};
