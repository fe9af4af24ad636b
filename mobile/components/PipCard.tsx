import { excerptOf, type Pip } from '@pipfold/domain/pips/model';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatShortDate } from '@/lib/format/dates';
import { Picture } from './Picture';
import { Badge } from './ui/Badge';
import { Text } from './ui/Text';

type Props = { pip: Pip; timeZone?: string };

/** A pip in a list. It opens Pip detail. */
export function PipCard({
  pip: { id, title, body, imageUrl, expireAt, couponId },
  timeZone,
}: Props) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/pip/${id}`)}
      className="flex-row items-center gap-3 rounded-panel border border-line bg-surface p-4 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {excerptOf(body)}
        </Text>
        <View className="flex-row flex-wrap gap-2 pt-1.5">
          {couponId ? <Badge icon={Ticket} label={t('pips.withCoupon')} tone="accent" /> : null}
          {expireAt !== null && (
            <Badge label={t('pips.until', { date: formatShortDate(expireAt - 1, timeZone) })} />
          )}
        </View>
      </View>
      {imageUrl ? <Picture url={imageUrl} className="size-[92px] rounded-input" /> : null}
    </Pressable>
  );
}
