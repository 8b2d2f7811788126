import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { radii } from '@/theme/layout';

import { Icon } from './Icon';

/** The round indicator of a checkbox or radio. The enclosing control carries the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
