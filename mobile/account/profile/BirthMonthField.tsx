import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatMonth } from '@/lib/format/dates';

type Props = { value: number | null; onChange: (month: number | null) => void };

const CHOICES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, null];

/** Picks a month, or none. */
export function BirthMonthField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (month: number | null) =>
    month ? formatMonth(month) : t('account.fields.noBirthMonth');

  function choose(month: number | null) {
    onChange(month);
    setOpen(false);
  }

  return (
    <Field label={t('account.fields.birthMonth')} hint={t('account.fields.birthMonthHint')}>
      <RowGroup>
        <ListRow icon={Cake} title={nameOf(value)} onPress={() => setOpen(true)} />
      </RowGroup>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('account.fields.birthMonth')}>
        <ChipRow wrap>
          {CHOICES.map((month) => (
            <Chip
              key={month}
              label={nameOf(month)}
              selected={month === value}
              onPress={() => choose(month)}
            />
          ))}
        </ChipRow>
      </Sheet>
    </Field>
  );
}
