import { customRangeOn } from '@pipfold/domain/reports/operations';
import { resolveRange, type DayRange, type RangeChoice } from '@pipfold/domain/reports/range';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';

type Props = { current: RangeChoice; onChoose: (range: DayRange) => void; onClose: () => void };

/** Asks for a range's first and last day, starting from the range in view. */
export function CustomRangeSheet({ current, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const today = useChannelToday();
  const form = useZodForm(
    customRangeOn(today),
    typeof current === 'string' ? resolveRange(current, today) : current,
  );
  const submit = form.handleSubmit((range) => {
    onChoose(range);
    onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('reports.range.sheet')}
      footer={
        <Button label={t('reports.range.apply')} onPress={() => void submit()} className="flex-1" />
      }
    >
      {(['from', 'to'] as const).map((end) => (
        <FormField key={end} control={form.control} name={end}>
          {(field) => <DateField label={t(`reports.range.${end}`)} max={today} {...field} />}
        </FormField>
      ))}
      <Text variant="small" tone="muted">
        {t('reports.range.zone', { timeZone })}
      </Text>
    </Sheet>
  );
}
