import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';
import { LARGEST_TEXT_SCALE } from '@/lib/theme/tokens';

const VARIANTS = {
  hero: { size: 'text-[2.5rem] leading-[3rem] tracking-[-0.8px]', weight: 'semibold' },
  display: { size: 'text-[1.75rem] leading-9 tracking-[-0.5px]', weight: 'semibold' },
  title: { size: 'text-xl tracking-[-0.2px]', weight: 'semibold' },
  heading: { size: 'text-base', weight: 'semibold' },
  body: { size: 'text-base', weight: 'regular' },
  label: { size: 'text-sm', weight: 'medium' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
  overline: { size: 'text-[0.6875rem] uppercase leading-4 tracking-[0.7px]', weight: 'medium' },
  tab: { size: 'text-[11px] leading-[16px]', weight: 'medium' },
} as const;

const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold' };

const TEXT_TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  white: 'text-white',
};

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TEXT_TONES;
  weight?: keyof typeof WEIGHTS;
};

/** All text in the app, in one of the type scale's styles. */
export function Text({ variant = 'body', tone = 'ink', weight, className, ...props }: Props) {
  const style = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={clsx(style.size, WEIGHTS[weight ?? style.weight], TEXT_TONES[tone], className)}
      {...props}
    />
  );
}
