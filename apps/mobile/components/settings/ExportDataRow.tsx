import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useTheme } from '@/contexts/ThemeContext';
import { useExportData } from '@/hooks/settings/useAccountActions';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';

export function ExportDataRow() {
  const { colors } = useTheme();
  const exportData = useExportData();
  const offlineReason = useOfflineReason();
  return (
    <Row
      icon="download-outline"
      title={t('settings.exportData')}
      subtitle={offlineReason}
      trailing={
        exportData.isPending ? (
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
        ) : undefined
      }
      onPress={() => {
        if (!exportData.isPending) exportData.mutate();
      }}
    />
  );
}
