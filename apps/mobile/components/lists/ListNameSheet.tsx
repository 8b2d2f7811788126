import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/i18n';
import { listNameSchema } from '@/utils/listSchemas';

interface ListNameSheetProps {
  isOpen: boolean;
  title: string;
  submitLabel: string;
  initialName?: string;
  disabledReason?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for a list's name. A name that was typed but not submitted is still there on reopening. */
export function ListNameSheet({
  initialName = '',
  submitLabel,
  disabledReason,
  onSubmit,
  ...sheetProps
}: ListNameSheetProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(listNameSchema),
    values: { name: initialName },
  });

  function submitName() {
    if (disabledReason !== undefined) return;
    void handleSubmit(({ name }) => {
      sheetProps.onClose();
      reset();
      onSubmit(name);
    })();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} disabledReason={disabledReason} onPress={submitName} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('lists.name.label')}
        placeholder={t('lists.name.placeholder')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
