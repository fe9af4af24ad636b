import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errorText';
import type { ExportStatus } from './useExport';

/** How far an export has got, or why it stopped. */
export function ExportProgress({ progress, error, retry }: ExportStatus) {
  const { t } = useTranslation();
  if (error) {
    const action = { label: t('common.retry'), onPress: retry };
    return (
      <Notice
        tone="danger"
        title={t('reports.export.failed')}
        message={errorText(error)}
        action={action}
      />
    );
  }
  return (
    <View className="gap-3 py-4">
      <ProgressBar
        label={t('reports.export.working')}
        value={progress?.total ? progress.done / progress.total : 0}
      />
      <Text variant="small" tone="muted" aria-live="polite">
        {progress ? t('reports.export.progress', { ...progress }) : t('reports.export.counting')}
      </Text>
    </View>
  );
}
