import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/i18n';

export function PasswordField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
