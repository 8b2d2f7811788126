import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme/layout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Also the placeholder, except with large text, which would clip it. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search-outline" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
}));
