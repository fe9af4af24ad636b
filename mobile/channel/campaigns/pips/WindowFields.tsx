import { USUAL_PIP_DAYS } from '@pipfold/domain/pips/draft';
import { addDays, type Day } from '@pipfold/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChannelToday } from '@/channel/useChannelToday';
import { Checkbox } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { TimeField } from '@/components/ui/TimeField';
import { useOffice } from '@/lib/session/useOffice';
import type { StepProps } from '../kindUi';

const SUGGESTED_END_TIME = '18:00';
const FIELD_WIDTH = 160;

/** When a pip goes out and when it ends, on the channel's clock. */
export function WindowFields({ form: { control, getValues, setValue } }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const today = useChannelToday();
  const endTime = useWatch({ control, name: 'endTime' });
  // Not derived from the day, which is empty for a moment while it is being retyped.
  const [isLater, setIsLater] = useState(getValues('startDay') !== '');

  function startOn(day: Day) {
    setValue('startDay', day, { shouldValidate: true });
    if (day > getValues('endDay')) {
      setValue('endDay', addDays(day, USUAL_PIP_DAYS), { shouldValidate: true });
    }
  }

  return (
    <Section
      title={t('pips.editor.timing')}
      hint={t('pips.editor.zoneHint', { zone: timeZone.replaceAll('_', ' ') })}
    >
      <Segmented
        label={t('pips.editor.start')}
        options={[
          { value: false, label: t('pips.editor.now') },
          { value: true, label: t('pips.editor.later') },
        ]}
        value={isLater}
        onChange={(later) => {
          setIsLater(later);
          if (later !== isLater) startOn(later ? addDays(today, 1) : '');
        }}
      />
      {isLater && (
        <Grid minItemWidth={FIELD_WIDTH} maxColumns={2}>
          <FormField control={control} name="startDay">
            {(field) => (
              <DateField
                {...field}
                label={t('pips.editor.startDay')}
                hint={field.value ? undefined : t('pips.editor.noStartDay')}
                min={today}
                onChange={startOn}
              />
            )}
          </FormField>
          <FormField control={control} name="startTime">
            {(field) => <TimeField {...field} label={t('pips.editor.startTime')} />}
          </FormField>
        </Grid>
      )}
      <Grid minItemWidth={FIELD_WIDTH} maxColumns={endTime === '' ? 1 : 2}>
        <FormField control={control} name="endDay">
          {(field) => <DateField {...field} label={t('pips.editor.endDay')} min={today} />}
        </FormField>
        {endTime !== '' && (
          <FormField control={control} name="endTime">
            {(field) => <TimeField {...field} label={t('pips.editor.endTime')} />}
          </FormField>
        )}
      </Grid>
      <Checkbox
        label={t('pips.editor.allDay')}
        value={endTime === ''}
        onChange={(allDay) => setValue('endTime', allDay ? '' : SUGGESTED_END_TIME)}
      />
    </Section>
  );
}
