import type { Send } from '@pipfold/domain/campaigns/model';
import { inboxCountOf, REACH_TERMS, sumOf } from '@pipfold/domain/campaigns/reach';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ReachSum } from './ReachSum';

type Props = { campaignId: string; send: Send; targeted: number };

/** A send's progress while it runs, and then what became of everyone it was for. */
export function ReachSection({ campaignId, send: { reach, state }, targeted }: Props) {
  const { t } = useTranslation();
  const delivered = inboxCountOf(reach);
  const done = sumOf(reach, ...REACH_TERMS);
  const seeWho = {
    label: t('pips.recipients.open'),
    onPress: () => router.push(`/office/recipients/${campaignId}`),
  };

  return (
    <Section title={t('pips.reach.title')} action={delivered > 0 ? seeWho : undefined}>
      {state === 'done' ? (
        <Panel>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="display">
              {t('common.progress', { done: delivered, total: targeted })}
            </Text>
            <Text variant="small" tone="muted">
              {t('pips.reach.delivered')}
            </Text>
          </View>
          <ReachSum reach={reach} targeted={targeted} />
        </Panel>
      ) : (
        <Panel>
          <Text variant="title">{t('pips.reach.sending', { done, total: targeted })}</Text>
          <ProgressBar label={t('pips.reach.progress')} value={done / targeted} />
          <Text variant="small" tone="muted">
            {t('pips.reach.sendingHint')}
          </Text>
        </Panel>
      )}
    </Section>
  );
}
