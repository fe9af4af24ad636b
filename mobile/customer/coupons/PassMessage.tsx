import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

type Props = { icon: LucideIcon; tone?: Tone; title: string; message: string; action?: Action };

/** Takes the code's place on a coupon: what became of it, or why there is no code. */
export function PassMessage({ icon, tone = 'neutral', title, message, action }: Props) {
  return (
    <View role="status" aria-live="polite" className="items-center gap-5">
      <IconDisc icon={icon} tone={tone} size={104} />
      <View className="gap-1.5 self-stretch">
        <Text variant={tone === 'success' ? 'display' : 'title'} className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="tinted" className="min-w-[128px]" />}
    </View>
  );
}
