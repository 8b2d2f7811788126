import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const { isLargeText } = useTheme();
  return (
    <FormField
      label={t('auth.emailLabel')}
      placeholder={isLargeText ? undefined : t('auth.welcome.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
