export const notifications = {
  channelName: 'Campaigns and coupons',
  title: 'Notifications',
  consent: {
    title: 'Reminders',
    subtitle: 'Campaigns, expiring coupons',
    blockedTitle: 'Notifications are off',
    blockedHint: 'Enable in system settings',
  },
  markAllRead: 'Mark all as read',
  unreadCount: { zero: 'You’re up to date', one: '1 new', other: '{{count}} new' },
  unread: 'New',
  today: 'Today, {{time}}',
  yesterday: 'Yesterday, {{time}}',
  empty: {
    title: 'Nothing new',
    enabledMessage: 'We’ll tell you here when a campaign starts or a coupon is about to expire.',
    disabledMessage: 'Turn on reminders to hear when a campaign starts or a coupon is about to expire.',
    action: 'Browse coupons',
  },
} as const;
