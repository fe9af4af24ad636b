import { nextTier } from '@pipfold/domain/loyalty/tiers';
import type { Membership } from '@pipfold/domain/members/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useShop } from './queries';

type Props = { membership: Membership };

/** How far the next tier is, where points lead to one. */
export function TierProgress({ membership }: Props) {
  const { t } = useTranslation();
  const loyalty = useShop(membership.channelId)?.loyalty;
  const next = loyalty && nextTier(membership, loyalty);
  if (!next) return null;

  const tier = t(`common.tier.${next.tier}`);
  const headline = t(
    next.pointsToGo > 0 ? 'wallet.membership.toTier' : 'wallet.membership.tierDue',
    { tier, count: next.pointsToGo },
  );
  return (
    <Panel>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="medium">{headline}</Text>
        <Text variant="small" tone="muted">
          {t('common.progress', { done: Math.min(membership.points, next.at), total: next.at })}
        </Text>
      </View>
      <ProgressBar value={next.share} label={headline} />
      {loyalty.pointsPerVisit > 0 && (
        <Text variant="caption" tone="muted">
          {t('wallet.membership.earning', { count: loyalty.pointsPerVisit })}
        </Text>
      )}
    </Panel>
  );
}
