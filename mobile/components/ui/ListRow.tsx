import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTextScale } from './useTextScale';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  tone?: 'danger' | 'accent';
  onPress?: () => void;
  disabled?: boolean;
};

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
// Where the title would have less room than this, what stands beside it goes below it.
const TITLE_ROOM = 88;

/** One line of a list: something to read, or, with `onPress`, somewhere to go. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone,
  onPress,
  disabled,
}: Props) {
  const flexBasis = TITLE_ROOM * useTextScale();
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone ?? 'muted'} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow gap-0.5" style={{ flexBasis }}>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="small" tone="muted" className="max-w-[60%] text-right">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {onPress && !trailing && <Icon icon={ChevronRight} size={18} tone="outline" />}
    </>
  );

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(ROW, disabled ? 'opacity-40' : 'hover:bg-page active:bg-sunken')}
    >
      {content}
    </Pressable>
  );
}
