import { nextTier } from '@pipfold/domain/loyalty/tiers';
import type { Member } from '@pipfold/domain/members/model';
import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import { AdjustPointsSheet } from './AdjustPointsSheet';

type Props = { member: Member };

/** A member's balance and how far the next tier is. The owner can adjust it. */
export function MemberPoints({ member }: Props) {
  const { t } = useTranslation();
  const { channel, isOwner } = useOffice();
  const [adjusting, setAdjusting] = useState(false);
  const next = nextTier(member, channel.loyalty);
  const goal =
    next && t('loyalty.member.tierAt', { tier: t(`common.tier.${next.tier}`), at: next.at });

  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink">
          <Text variant="display">{t('common.points', { count: member.points })}</Text>
          {goal ? (
            <Text variant="small" tone="muted">
              {goal}
            </Text>
          ) : null}
        </View>
        {isOwner && member.status === 'active' && (
          <Button
            size="sm"
            variant="tinted"
            icon={Diff}
            label={t('loyalty.adjust.open')}
            aria-label={t('loyalty.adjust.title')}
            onPress={() => setAdjusting(true)}
          />
        )}
      </View>
      {next && goal ? <ProgressBar value={next.share} label={goal} /> : null}
      <AdjustPointsSheet member={member} open={adjusting} onClose={() => setAdjusting(false)} />
    </Panel>
  );
}
