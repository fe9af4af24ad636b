import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';
import { formatClock, formatDay } from '@/lib/format/dates';
import { useColors } from '@/lib/theme/useColors';
import { Button } from './Button';
import type { InputProps } from './Field';
import { Icon } from './Icon';
import { inputBox } from './inputStyles';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MODES = {
  date: {
    icon: Calendar,
    pattern: 'YYYY-MM-DD',
    show: formatDay,
    toDate: (day: string) => dayjs(day).toDate(),
  },
  time: {
    icon: Clock,
    pattern: 'HH:mm',
    show: formatClock,
    toDate: (clock: string) => dayjs(`2001-01-01T${clock}`).toDate(),
  },
};

export type MomentPickerProps = InputProps<string> & {
  mode: keyof typeof MODES;
  min?: string;
  max?: string;
};

/** Opens the platform's picker of a day or a time: a dialog on Android, a sheet on iOS. */
export function MomentPicker({ mode, label, value, onChange, error, min, max }: MomentPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, pattern, show, toDate } = MODES[mode];
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(() => new Date());

  const picker = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };
  const close = () => setOpen(false);
  const accept = (picked: Date) => {
    close();
    onChange(dayjs(picked).format(pattern));
  };
  const begin = () => {
    // A picker shows the earliest day in place of one that has passed, without reporting it.
    const first = min && value < min ? min : value || max;
    const start = first ? toDate(first) : new Date();
    if (Platform.OS === 'android') {
      // As a component, the dialog would jump back to its first value on each render.
      DateTimePickerAndroid.open({ ...picker, value: start, onValueChange: (_, at) => accept(at) });
    } else {
      setDraft(start);
      setOpen(true);
    }
  };
  const shown = value && show(value);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={begin}
        className={clsx(
          'flex-row items-center gap-2 px-3.5 active:opacity-70',
          inputBox({ focused: open, error }),
        )}
      >
        <Text className="flex-1">{shown}</Text>
        <Icon icon={icon} size={18} tone="muted" />
      </Pressable>
      {Platform.OS === 'ios' && (
        <Sheet
          open={open}
          onClose={close}
          title={label}
          footer={
            <Button label={t('common.done')} onPress={() => accept(draft)} className="flex-1" />
          }
        >
          <DateTimePicker
            {...picker}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            onValueChange={(_, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
