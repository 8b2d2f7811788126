import type { ShoppingList } from '@/services/api/types';
import { useSessionStore } from '@/stores/sessionStore';

export function useIsOwner(list: ShoppingList): boolean {
  return useSessionStore((state) => state.userId === list.ownerId);
}
