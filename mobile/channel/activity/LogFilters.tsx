import { LOG_TOPIC_NAMES, type CashierFigures } from '@pipfold/domain/reports/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { cashierName } from '../reports/describe/team';
import type { LogFilter } from './logFilter';

type Props = {
  filter: LogFilter;
  cashiers: CashierFigures[];
  onChange: (changes: Partial<LogFilter>) => void;
};

/** Narrows the log to one kind of entry and to one cashier. */
export function LogFilters({ filter, cashiers, onChange }: Props) {
  const { t } = useTranslation();
  const topics = [
    { topic: undefined, label: t('activity.everything') },
    ...LOG_TOPIC_NAMES.map((topic) => ({ topic, label: t(`activity.topic.${topic}`) })),
  ];
  const people = [
    { cashierId: undefined, label: t('activity.everyone') },
    ...cashiers.map(({ cashierId, name }) => ({ cashierId, label: cashierName(name) })),
  ];

  return (
    <View>
      <ChipRow>
        {topics.map(({ topic, label }) => (
          <Chip
            key={label}
            label={label}
            selected={filter.topic === topic}
            onPress={() => onChange({ topic })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {people.map(({ cashierId, label }) => (
          <Chip
            key={cashierId ?? label}
            label={label}
            selected={filter.cashierId === cashierId}
            onPress={() => onChange({ cashierId })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
