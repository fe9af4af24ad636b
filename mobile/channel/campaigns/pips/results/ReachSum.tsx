import { REACH_TERMS, reasonsOf, sumOf, type Reach } from '@pipfold/domain/campaigns/reach';
import { PUSHES_PER_DAY } from '@pipfold/domain/inbox/push';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';

const FILLS = {
  pushed: 'bg-accent',
  inboxOnly: 'bg-info',
  heldBack: 'bg-outline',
  skipped: 'bg-warning',
};

type LineProps = { label: string; count: number; fill?: string; isReason?: boolean };

function Line({ label, count, fill, isReason }: LineProps) {
  const look = isReason
    ? ({ variant: 'small', tone: 'muted' } as const)
    : ({ variant: 'label' } as const);
  return (
    <View
      role="group"
      aria-label={label}
      className={clsx('flex-row items-center gap-2.5', isReason && 'ps-5')}
    >
      {fill ? <View className={clsx('size-2.5 rounded-full', fill)} /> : null}
      <Text {...look} className="flex-1">
        {label}
      </Text>
      <Text {...look}>{formatNumber(count)}</Text>
    </View>
  );
}

type Props = { reach: Reach; targeted: number };

/** A reach as a bar, and as a sum whose terms add up to the audience. */
export function ReachSum({ reach, targeted }: Props) {
  const { t } = useTranslation();
  const terms = REACH_TERMS.map((term) => ({ term, count: sumOf(reach, term) })).filter(
    ({ count }) => count > 0,
  );

  return (
    <>
      <View aria-hidden className="mb-1 h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {terms.map(({ term, count }) => (
          <View key={term} className={clsx('min-w-1', FILLS[term])} style={{ flex: count }} />
        ))}
      </View>
      {terms.map(({ term, count }) => (
        <View key={term} className="gap-1">
          <Line label={t(`pips.reach.term.${term}`)} count={count} fill={FILLS[term]} />
          {reasonsOf(reach, term).map(({ reason, count }) => (
            <Line
              key={reason}
              label={t(`pips.reach.reason.${reason}`, { limit: PUSHES_PER_DAY })}
              count={count}
              isReason
            />
          ))}
        </View>
      ))}
      <View className="border-t border-line pt-3">
        <Line label={t('pips.reach.targeted')} count={targeted} />
      </View>
    </>
  );
}
