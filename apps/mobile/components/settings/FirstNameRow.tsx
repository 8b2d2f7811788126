import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FirstNameField } from '@/components/auth/FirstNameField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useUpdateProfile } from '@/hooks/account/useProfile';
import { t } from '@/i18n';
import { firstNameFormSchema } from '@/utils/accountSchemas';

/** The form lives outside the sheet, so that closing the sheet keeps what was typed. */
export function FirstNameRow({ firstName }: { firstName: string | null }) {
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(firstNameFormSchema),
    values: { firstName: firstName ?? '' },
  });

  const saveFirstName = handleSubmit((changes) => {
    updateProfile(changes);
    setIsOpen(false);
  });

  return (
    <>
      <Row
        icon="person-outline"
        title={t('settings.firstName.title')}
        value={firstName ?? t('settings.notSet')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('settings.firstName.sheetTitle')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.save')} onPress={() => void saveFirstName()} />}
      >
        <FirstNameField
          control={control}
          name="firstName"
          autoFocus
          onSubmitEditing={() => void saveFirstName()}
        />
      </Sheet>
    </>
  );
}
