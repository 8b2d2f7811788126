import { createAccountApi } from './account';
import { createListsApi } from './lists';
import { createLoyaltyApi } from './loyalty';
import { createNotificationsApi } from './notifications';
import { createOffersApi } from './offers';
import { createRecipesApi } from './recipes';
import { createSavingsApi } from './savings';
import type { SendRequest } from './transport';

/** The signed-in shopper's routes. `send` supplies the access token. */
export function createApi(send: SendRequest) {
  return {
    ...createAccountApi(send),
    ...createListsApi(send),
    ...createLoyaltyApi(send),
    ...createNotificationsApi(send),
    ...createOffersApi(send),
    ...createRecipesApi(send),
    ...createSavingsApi(send),
  };
}

export type Api = ReturnType<typeof createApi>;
