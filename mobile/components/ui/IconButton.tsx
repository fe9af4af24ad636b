import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';

const VARIANTS = {
  surface: { box: 'border border-line bg-surface', tone: 'ink' },
  plain: { box: 'bg-transparent', tone: 'muted' },
  primary: { box: 'bg-accent', tone: 'on-accent' },
} as const;

const SELECTED = { box: 'bg-accent-tint', tone: 'accent' } as const;

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  selected?: boolean;
  disabled?: boolean;
};

/** A round button that shows an icon and gives its label to screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  selected,
  disabled,
}: Props) {
  const { box, tone } = selected ? SELECTED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'size-[44px] items-center justify-center rounded-full',
        box,
        disabled ? 'opacity-40' : 'hover:opacity-80 active:opacity-60',
      )}
    >
      <Icon icon={icon} tone={tone} strokeWidth={1.75} />
    </Pressable>
  );
}
