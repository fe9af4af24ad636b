import type { Pip } from '@pipfold/domain/pips/model';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardColors } from '@/lib/theme/useColors';
import { categoryIcons } from './categoryIcons';
import { ChannelLogo, type ChannelLook } from './ChannelLogo';
import { Picture } from './Picture';
import { Badge } from './ui/Badge';
import { Text } from './ui/Text';

type Props = {
  pip: Pick<Pip, 'title' | 'body' | 'imageUrl' | 'category'>;
  channel: ChannelLook;
  dates?: string;
};

/** A whole pip, with its headline on the channel's colour. */
export function PipArticle({ pip: { title, body, imageUrl, category }, channel, dates }: Props) {
  const { t } = useTranslation();
  const card = useCardColors(channel.theme);

  return (
    <View role="article" className="overflow-hidden rounded-card border border-line bg-surface">
      {imageUrl ? <Picture url={imageUrl} className="aspect-video w-full" /> : null}
      <View className="gap-3 p-5" style={{ backgroundColor: card.face }}>
        <View className="flex-row items-center gap-2">
          <ChannelLogo channel={channel} size={28} onCard />
          <Text variant="label" numberOfLines={1} className="flex-1" style={{ color: card.ink }}>
            {channel.name}
          </Text>
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant={imageUrl ? 'title' : 'display'}
          style={{ color: card.ink }}
        >
          {title}
        </Text>
      </View>
      <View className="gap-4 p-5">
        <Text selectable>{body}</Text>
        <View className="flex-row flex-wrap gap-2">
          {dates ? <Badge icon={CalendarDays} label={dates} /> : null}
          <Badge icon={categoryIcons[category]} label={t(`common.category.${category}`)} />
        </View>
      </View>
    </View>
  );
}
