import { buildCampaign } from '@dev/api/builders';

import { sortCampaigns } from '@/utils/campaignOrder';

test('orders running stamp cards, then other running campaigns, then completed ones', () => {
  const completed = buildCampaign({ type: 'stamps', isCompleted: true });
  const points = buildCampaign({ type: 'points' });
  const stamps = buildCampaign({ type: 'stamps' });

  expect(sortCampaigns([completed, points, stamps])).toEqual([stamps, points, completed]);
});
