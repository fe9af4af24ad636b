import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '@/lib/platform/useAnnouncement';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

type Props = { tone?: Tone; title?: string; message: string; icon?: LucideIcon; action?: Action };

/** A message that stays in the page. Screen readers announce warnings and failures. */
export function Notice({ tone = 'info', title, message, icon, action }: Props) {
  const { ink, tint } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      className={clsx('flex-row gap-3 rounded-panel p-4', tint)}
    >
      <Icon icon={icon ?? ICONS[tone] ?? Info} tone={ink} strokeWidth={1.75} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" weight="semibold" tone={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <Text variant="label" weight="semibold" tone={ink} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
