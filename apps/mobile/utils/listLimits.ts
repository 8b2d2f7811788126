/** The server's limits for lists. Lengths count code points, and `itemCount` counts undeleted items. */
export const LIST_LIMITS = {
  listCount: 50,
  memberCount: 8,
  itemCount: 300,
  nameLength: 40,
  itemTextLength: 80,
  quantityLength: 40,
} as const;
