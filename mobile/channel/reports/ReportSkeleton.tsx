import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { Skeleton } from '@/components/ui/Skeleton';

type Props = { tiles: number };

/** The outline of headline figures and a chart that are still loading. */
export function ReportSkeleton({ tiles }: Props) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      <Grid minItemWidth={136} maxColumns={4}>
        {range(tiles).map((tile) => (
          <Skeleton key={tile} className="h-[122px]" />
        ))}
      </Grid>
      <Skeleton className="h-72" />
    </View>
  );
}
