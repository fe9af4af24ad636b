import { effectOf, visitRateOf, type Trial } from '@pipfold/domain/pips/lift';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatPercent, formatSigned } from '@/lib/format/numbers';

const SIGNS = {
  more: { icon: TrendingUp, tone: 'success' },
  fewer: { icon: TrendingDown, tone: 'warning' },
  tooFewToTell: { icon: Scale, tone: 'neutral' },
} as const;

const GROUPS = [
  { name: 'sent', tone: 'accent' },
  { name: 'heldBack', tone: 'neutral' },
] as const;

type Props = { trial: Trial };

/** A trial's result in plain words, above the two visit rates that it comes from. */
export function TrialPanel({ trial }: Props) {
  const { t } = useTranslation();
  const { verdict, extra, low, high } = effectOf(trial);
  const range = { low: formatSigned(low), high: formatSigned(high) };

  return (
    <Panel>
      <View className="flex-row items-center gap-3 pb-1">
        <IconDisc {...SIGNS[verdict]} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{t(`pips.effect.${verdict}`, { count: Math.abs(extra) })}</Text>
          <Text variant="small" tone="muted">
            {t(
              verdict === 'tooFewToTell' ? 'pips.effect.couldBeChance' : 'pips.effect.range',
              range,
            )}
          </Text>
        </View>
      </View>
      {GROUPS.map(({ name, tone }) => (
        <View key={name} className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="label">{t(`pips.effect.${name}`)}</Text>
            <Text variant="small" tone="muted" className="grow">
              {t('pips.effect.visited', { ...trial[name] })}
            </Text>
            <Text variant="heading">{formatPercent(visitRateOf(trial[name]))}</Text>
          </View>
          <ProgressBar
            label={t(`pips.effect.${name}`)}
            value={visitRateOf(trial[name])}
            tone={tone}
          />
        </View>
      ))}
      <Text variant="caption" tone="muted" className="pt-1">
        {t('pips.effect.method')}
      </Text>
    </Panel>
  );
}
