import { RANGE_PRESETS, type RangeChoice } from '@pipfold/domain/reports/range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { CustomRangeSheet } from './CustomRangeSheet';

type Props = { value: RangeChoice; onChange: (range: RangeChoice) => void };

/** The usual ranges at one tap, and any other behind "Custom". */
export function RangePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <ChipRow>
        <Chip
          icon={CalendarRange}
          label={t('reports.range.custom')}
          selected={typeof value === 'object'}
          onPress={() => setAsking(true)}
        />
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.range.presets.${preset}`)}
            selected={value === preset}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
      {asking && (
        <CustomRangeSheet current={value} onChoose={onChange} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
