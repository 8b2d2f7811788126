import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { BORDER_WIDTH, radii } from '@/theme/layout';
import { playSelectionHaptic } from '@/utils/haptics';

const MAX_SERVINGS = 99;

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps) {
  const styles = useStyles();

  function changeServings(count: number) {
    onChange(count);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(t('recipes.detail.servings', { count }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('recipes.detail.fewerServings')}
        variant="plain"
        color="primary"
        isDisabled={servings <= 1}
        onPress={() => changeServings(servings - 1)}
      />
      <Text weight="medium" align="center" style={styles.value}>
        {t('recipes.detail.servings', { count: servings })}
      </Text>
      <IconButton
        icon="add"
        label={t('recipes.detail.moreServings')}
        variant="plain"
        color="primary"
        isDisabled={servings >= MAX_SERVINGS}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The minimum width keeps the buttons still while the number changes.
  value: { minWidth: 84, flexShrink: 1 },
}));
