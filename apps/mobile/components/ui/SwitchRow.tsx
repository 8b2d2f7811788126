import { Switch } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
