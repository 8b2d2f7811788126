import { LinkCard } from '@/components/ui/LinkCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLists } from '@/hooks/lists/useLists';
import { useRecentList } from '@/hooks/lists/useRecentList';
import { useSavingsEstimate } from '@/hooks/matching/useSavingsEstimate';
import { t } from '@/i18n';
import type { ShoppingList } from '@/services/api/types';
import { describeOpenCount } from '@/utils/listItems';
import { formatMoney } from '@/utils/money';

/** The most recent list with its estimate, or an invitation to start one. */
export function RecentListCard() {
  const { data: lists, error } = useLists();
  const list = useRecentList();

  if (list) return <ListSummaryCard list={list} />;
  if (!lists) return error ? null : <Skeleton height={74} />;
  return (
    <LinkCard
      href="/lists"
      icon="list"
      tone="primary"
      title={t('lists.empty.title')}
      subtitle={t('lists.empty.homeMessage')}
    />
  );
}

function ListSummaryCard({ list }: { list: ShoppingList }) {
  const { savingCents } = useSavingsEstimate(list.items.filter((item) => !item.ticked));
  const openCount = describeOpenCount(list.items);
  const subtitle =
    savingCents > 0
      ? t('lists.summary.withSaving', { openCount, amount: formatMoney(savingCents) })
      : openCount;
  return (
    <LinkCard href={`/lists/${list.id}`} icon="list" tone="savings" title={list.name} subtitle={subtitle} />
  );
}
