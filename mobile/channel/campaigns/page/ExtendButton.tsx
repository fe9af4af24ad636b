import { addDays, dayOf, type Day, type Instant } from '@pipfold/domain/time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { formatDay } from '@/lib/format/dates';
import { useOffice } from '@/lib/session/useOffice';

const SUGGESTED_DAYS = 7;

type Props = { campaignId: string; endsAt: Instant };

/** Moves a campaign's end to a later day. */
export function ExtendButton({ campaignId, endsAt }: Props) {
  const { t } = useTranslation();
  const { id: channelId, timeZone } = useOffice().channel;
  const [open, setOpen] = useState(false);
  const [endDay, setEndDay] = useState<Day>('');
  const lastDay = dayOf(endsAt - 1, timeZone);

  const extend = useOperation('campaigns.extend', {
    onSuccess(_, input) {
      setOpen(false);
      toast(t('campaigns.page.extended', { date: formatDay(input.endDay) }), { tone: 'success' });
    },
  });

  function choose(day: Day) {
    extend.reset();
    setEndDay(day);
    setOpen(true);
  }

  return (
    <>
      <Button
        icon={CalendarPlus}
        label={t('campaigns.page.extend')}
        variant="secondary"
        size="sm"
        onPress={() => choose(addDays(lastDay, SUGGESTED_DAYS))}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('campaigns.page.extend')}
        footer={
          <Button
            label={t('campaigns.page.extend')}
            className="flex-1"
            disabled={!endDay}
            loading={extend.isPending}
            onPress={() => extend.mutate({ channelId, campaignId, endDay })}
          />
        }
      >
        <DateField
          label={t('campaigns.page.newEnd')}
          hint={t('campaigns.page.currentEnd', { date: formatDay(lastDay) })}
          error={extend.error ? errorText(extend.error) : undefined}
          min={dayOf(endsAt, timeZone)}
          value={endDay}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
