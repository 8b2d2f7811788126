export const home = {
  greeting: 'Hello',
  namedGreeting: 'Hello, {{name}}',
  settings: 'Settings',
  notifications: {
    zero: 'Notifications',
    one: 'Notifications, 1 unread',
    other: 'Notifications, {{count}} unread',
  },
  since: 'Since {{month}}',
  saved: 'saved',
  savingsHistory: 'Savings history',
  savingsLabel: '{{amount}} saved. Savings history',
  points: 'Your points',
  rewardsReady: { zero: 'Rewards', one: '1 reward ready', other: '{{count}} rewards ready' },
  coupons: 'Coupons for you',
  campaigns: 'Campaigns',
  loyalty: 'Loyalty',
} as const;
