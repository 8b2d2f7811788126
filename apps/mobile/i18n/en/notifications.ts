export const notifications = {
  channelName: 'Campaigns and coupons',
} as const;
