import type { HeldCard } from '@pipfold/domain/stamps/heldCards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StampGrid } from '@/components/StampGrid';
import { Panel } from '@/components/ui/Panel';
import { Pop } from '@/components/ui/Pop';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/useTextScale';
import { useOffice } from '@/lib/session/useOffice';

type Props = {
  card: HeldCard;
  /** A bar in place of the stamps, so that several cards fit on one screen. */
  compact?: boolean;
  children?: ReactNode;
};

/** How far a member is with one card, as the channel sees it. */
export function HeldCardPanel({ card, compact, children }: Props) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const { theme } = useOffice().channel;
  const { title, reward, icon, stamps, stampsRequired } = card;

  return (
    <Panel role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={{ flexBasis: 128 * textScale }}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="muted">
            {reward}
          </Text>
        </View>
        <Pop value={stamps}>
          <Text variant="display">
            {t('common.progress', { done: stamps, total: stampsRequired })}
          </Text>
        </Pop>
      </View>
      {compact ? (
        <ProgressBar value={stamps / stampsRequired} label={title} />
      ) : (
        <StampGrid total={stampsRequired} earned={stamps} icon={icon} theme={theme} />
      )}
      {children}
    </Panel>
  );
}
