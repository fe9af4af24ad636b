import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'bg-accent', tone: 'on-accent' },
  secondary: { box: 'border border-line bg-surface', tone: 'ink' },
  tinted: { box: 'bg-accent-tint', tone: 'accent' },
  ghost: { box: 'bg-transparent', tone: 'accent' },
  contrast: { box: 'bg-ink', tone: 'on-accent' },
  danger: { box: 'bg-danger', tone: 'on-accent' },
  success: { box: 'bg-success', tone: 'on-accent' },
} as const;

const SIZES = {
  sm: { box: 'min-h-11 rounded-input px-3.5', text: 'label', icon: 18 },
  md: { box: 'min-h-12 rounded-panel px-4', text: 'body', icon: 20 },
  lg: { box: 'min-h-16 rounded-card px-6', text: 'title', icon: 24 },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  /** A fuller name, where several buttons on a screen share a label. */
  'aria-label'?: string;
};

/** A labelled button. While it loads it cannot be pressed again. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  loading,
  disabled,
  className,
  'aria-label': name = label,
}: Props) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2',
        box,
        SIZES[size].box,
        disabled ? 'opacity-40' : 'hover:opacity-90 active:opacity-70',
        className,
      )}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={SIZES[size].icon} strokeWidth={1.75} />
      )}
      <Text variant={SIZES[size].text} weight="medium" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
