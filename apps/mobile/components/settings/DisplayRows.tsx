import { t } from '@/i18n';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { ChoiceSheetRow } from './ChoiceSheetRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

const TEXT_SIZES = [
  { name: 'standard', scale: 1 },
  { name: 'large', scale: 1.2 },
  { name: 'larger', scale: 1.5 },
  { name: 'largest', scale: 2 },
] as const;

export function AppearanceRow() {
  const preferences = usePreferencesStore();
  return (
    <ChoiceSheetRow
      icon="contrast-outline"
      title={t('settings.appearance.title')}
      options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
      value={preferences.appearance}
      onChange={(appearance) => updatePreferences({ appearance })}
    />
  );
}

export function TextSizeRow() {
  const preferences = usePreferencesStore();
  return (
    <ChoiceSheetRow<number>
      icon="text-outline"
      title={t('settings.textSize.title')}
      message={t('settings.textSize.message')}
      options={TEXT_SIZES.map(({ name, scale }) => ({ value: scale, label: t(`settings.textSize.${name}`) }))}
      value={preferences.textScale}
      onChange={(textScale) => updatePreferences({ textScale })}
    />
  );
}
