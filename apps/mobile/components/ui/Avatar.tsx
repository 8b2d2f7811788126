import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { radii, TOUCH_TARGET } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ firstName }: { firstName: string | null }) {
  const styles = useStyles();
  const [initial] = firstName ?? '';
  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <Text weight="semibold" color="primary">
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
}));
