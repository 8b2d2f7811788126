import type { NotificationPage } from '@/services/api/types';

/** Every page carries the inbox's `unreadCount`, so each loses the count of all that become read. */
export function applyReadMarks(pages: NotificationPage[], ids: string[]): NotificationPage[] {
  const readCount = pages
    .flatMap((page) => page.items)
    .filter(({ id, isRead }) => !isRead && ids.includes(id)).length;
  if (readCount === 0) return pages;
  return pages.map((page) => ({
    ...page,
    unreadCount: page.unreadCount - readCount,
    items: page.items.map((item) => (ids.includes(item.id) ? { ...item, isRead: true } : item)),
  }));
}
