import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { t } from '@/i18n';

export function FirstNameField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormField
      label={t('settings.firstName.optionalLabel')}
      hint={t('auth.setup.firstNameHint')}
      icon="person-outline"
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
