import type { Audience, AudienceSize } from '@pipfold/domain/audiences/model';
import { t } from 'i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format/numbers';
import { listed } from './describeAudience';
import { useAudienceSize } from './useAudienceSize';

type Props = { audience: Audience };

function whoIsIn({ count, names }: AudienceSize) {
  if (count === 0) return t('audiences.size.nobody');
  const others = count - names.length;
  return listed(
    others > 0 ? [...names, t('audiences.size.others', { count: others })] : names,
    'and',
  );
}

/** An audience's live count, its share of all members and a few of its names. */
export function AudienceCount({ audience }: Props) {
  const { data: size, error, isPaused, refetch } = useAudienceSize(audience);
  if (!size && (error || isPaused)) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice tone="warning" message={t('audiences.size.failed')} action={retry} />;
  }

  if (size?.total === 0) return <Notice tone="neutral" message={t('audiences.size.noMembers')} />;

  const share = size ? size.count / size.total : null;
  const headline = size
    ? t('audiences.size.share', { matching: size.count, count: size.total })
    : t('audiences.size.counting');

  return (
    <View className="gap-2">
      <View aria-live="polite" className="flex-row items-baseline justify-between gap-3">
        <Text variant="heading" tone={size ? 'ink' : 'muted'} className="shrink">
          {headline}
        </Text>
        <Text variant="label" tone="muted">
          {formatPercent(share)}
        </Text>
      </View>
      <ProgressBar value={share ?? 0} label={t('audiences.size.shareLabel')} />
      <Text
        variant="small"
        tone={share === 0 ? 'warning' : 'muted'}
        numberOfLines={2}
        className="min-h-5"
      >
        {size && whoIsIn(size)}
      </Text>
    </View>
  );
}
