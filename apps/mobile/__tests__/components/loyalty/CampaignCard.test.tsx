import { buildCampaign } from '@dev/api/builders';
import { screen } from '@testing-library/react-native';

import { renderWithServices } from '@/__tests__/support/render';
import { CampaignCard } from '@/components/loyalty/CampaignCard';

test.each([
  [{ type: 'stamps', count: 6, goal: 10 }, '6/10'],
  [{ type: 'stamps', count: 6, goal: 10, bonusPoints: 250 }, '4 more shops to 250 points'],
  [{ type: 'stamps', count: 9, goal: 10, bonusPoints: 250 }, '1 more shop to 250 points'],
  [{ type: 'stamps', count: 10, goal: 10, bonusPoints: 250, isCompleted: true }, 'You earned 250 points'],
  [{ type: 'points', count: 60, goal: 1000 }, '60/1,000'],
  [{ type: 'points', count: 60, goal: null, bonusPoints: 20 }, '20 points extra per shop'],
  [{ type: 'points', count: 100, goal: 100, bonusPoints: 20, isCompleted: true }, 'You earned 100 points'],
  [{ minSpendCents: 1500, validTo: '2099-01-24' }, 'Shops of € 15.00 or more · Until 24 Jan'],
])('describes %j as "%s"', async (overrides, expectedText) => {
  await renderWithServices(<CampaignCard campaign={buildCampaign(overrides)} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
