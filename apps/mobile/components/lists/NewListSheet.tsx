import { useLists } from '@/hooks/lists/useLists';
import { t } from '@/i18n';
import { LIST_LIMITS } from '@/utils/listLimits';

import { ListNameSheet } from './ListNameSheet';

interface NewListSheetProps {
  isOpen: boolean;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NewListSheet(props: NewListSheetProps) {
  const listCount = useLists().data?.length ?? 0;
  const max = LIST_LIMITS.listCount;
  return (
    <ListNameSheet
      {...props}
      title={t('lists.newList')}
      submitLabel={t('lists.name.create')}
      disabledReason={listCount >= max ? t('lists.limits.lists', { max }) : undefined}
    />
  );
}
