import type { Channel } from '@pipfold/domain/channels/model';
import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCardColors } from '@/lib/theme/useColors';

type Props = { channel: Channel };

/** What a membership brings and what it gives away, written on the card that is on offer. */
export function WhyJoin({ channel }: Props) {
  const { t } = useTranslation();
  const { ink, strip } = useCardColors(channel.theme);
  const { pointsPerVisit } = channel.loyalty;

  const line = (icon: LucideIcon, text: string) => (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} size={18} color={ink} />
      <Text variant="small" className="flex-1" style={{ color: ink }}>
        {text}
      </Text>
    </View>
  );

  return (
    <View className="gap-2 rounded-input p-3" style={{ backgroundColor: strip }}>
      {pointsPerVisit > 0 && line(Sparkles, t('channel.page.points', { count: pointsPerVisit }))}
      {line(Ticket, t('channel.page.offers'))}
      {line(ShieldCheck, t('channel.page.privacy'))}
    </View>
  );
}
