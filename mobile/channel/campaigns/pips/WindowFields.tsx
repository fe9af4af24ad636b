import { USUAL_PIP_DAYS } from '@pipfold/domain/pips/draft';
import { addDays, dayOf, type Day } from '@pipfold/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import type { StepProps } from '../kindUi';

const SUGGESTED_END_TIME = '18:00';
const PAIR = 'flex-row flex-wrap gap-3';
const HALF = 'min-w-40 flex-1';

/** When a pip goes out and when it ends, on the channel's clock. */
export function WindowFields({ form: { control, getValues, setValue } }: StepProps<'pip'>) {
  const { t } = useTranslation();
  const { timeZone } = useOffice().channel;
  const today = dayOf(useNow(), timeZone);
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
        <View className={PAIR}>
          <FormField control={control} name="startDay">
            {(field) => (
              <DateField
                {...field}
                label={t('pips.editor.startDay')}
                hint={field.value ? undefined : t('pips.editor.noStartDay')}
                min={today}
                onChange={startOn}
                className={HALF}
              />
            )}
          </FormField>
          <FormField control={control} name="startTime">
            {(field) => (
              <TimeField {...field} label={t('pips.editor.startTime')} className={HALF} />
            )}
          </FormField>
        </View>
      )}
      <View className={PAIR}>
        <FormField control={control} name="endDay">
          {(field) => (
            <DateField {...field} label={t('pips.editor.endDay')} min={today} className={HALF} />
          )}
        </FormField>
        {endTime !== '' && (
          <FormField control={control} name="endTime">
            {(field) => <TimeField {...field} label={t('pips.editor.endTime')} className={HALF} />}
          </FormField>
        )}
      </View>
      <Checkbox
        label={t('pips.editor.allDay')}
        value={endTime === ''}
        onChange={(allDay) => setValue('endTime', allDay ? '' : SUGGESTED_END_TIME)}
      />
    </Section>
  );
}
