import type { Campaign } from '@/services/api/types';

/** Returns unfinished campaigns first, and among them the stamp cards. */
export function sortCampaigns(campaigns: Campaign[]): Campaign[] {
  return [...campaigns].sort(
    (a, b) =>
      Number(a.isCompleted) - Number(b.isCompleted) ||
      Number(b.type === 'stamps') - Number(a.type === 'stamps'),
  );
}
