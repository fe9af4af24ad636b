import { AUDIENCE_LIMITS, type MemberFilter } from '@pipfold/domain/audiences/model';
import { LAPSED, newMembersOn, REGULARS } from '@pipfold/domain/audiences/presets';
import { day } from '@pipfold/domain/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';

const KINDS = ['visitedWithinDays', 'inactiveDays', 'joinedAfter'] as const;
const DAYS = { min: 1, max: AUDIENCE_LIMITS.days };

type Props = { filter: MemberFilter; onEdit: (changes: MemberFilter) => void };

/** The filters by last visit and join date. Each shows its input once it is switched on. */
export function DateFilters({ filter, onEdit }: Props) {
  const { t } = useTranslation();
  const today = useChannelToday();
  const starting = { ...REGULARS, ...LAPSED, ...newMembersOn(today) };
  // A date that is typed passes through years such as 0002, which must not become the filter.
  const [halfTyped, setHalfTyped] = useState<{ text: string; over?: string } | null>(null);
  const typedDay = halfTyped?.over === filter.joinedAfter ? halfTyped?.text : undefined;

  function changeDay(text: string) {
    const isWhole = day.safeParse(text).success;
    setHalfTyped(isWhole ? null : { text, over: filter.joinedAfter });
    if (isWhole) onEdit({ joinedAfter: text });
  }

  return (
    <>
      <Field label={t('audiences.filter.dates')}>
        <ChipRow wrap>
          {KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`audiences.filter.${kind}`)}
              selected={kind in filter}
              onPress={() => onEdit({ [kind]: kind in filter ? undefined : starting[kind] })}
            />
          ))}
        </ChipRow>
      </Field>
      {filter.visitedWithinDays !== undefined && (
        <Stepper
          {...DAYS}
          label={t('audiences.filter.visitedLabel')}
          value={filter.visitedWithinDays}
          onChange={(visitedWithinDays) => onEdit({ visitedWithinDays })}
        />
      )}
      {filter.inactiveDays !== undefined && (
        <Stepper
          {...DAYS}
          label={t('audiences.filter.inactiveLabel')}
          hint={t('audiences.filter.inactiveHint')}
          value={filter.inactiveDays}
          onChange={(inactiveDays) => onEdit({ inactiveDays })}
        />
      )}
      {filter.joinedAfter !== undefined && (
        <DateField
          label={t('audiences.filter.joinedLabel')}
          value={typedDay ?? filter.joinedAfter}
          error={typedDay === undefined ? undefined : t('common.invalid.other')}
          max={today}
          onChange={changeDay}
        />
      )}
    </>
  );
}
