import type { ApiRequest, SendRequest } from './transport';

/** Unwraps a collection that is not paged. */
export async function fetchItems<Item>(send: SendRequest, request: ApiRequest): Promise<Item[]> {
  return (await send<{ items: Item[] }>(request)).items;
}
