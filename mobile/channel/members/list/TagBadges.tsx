import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';

const MOST_SHOWN = 3;

type Props = { tags: string[] };

/** A member's first few tags, and how many more they have. */
export function TagBadges({ tags }: Props) {
  const { t } = useTranslation();
  const more = tags.length - MOST_SHOWN;
  return (
    <View className="flex-row flex-wrap gap-1">
      {tags.slice(0, MOST_SHOWN).map((tag, index) => (
        // By position, so that a recycled row keeps its views.
        <Badge key={index} label={tag} />
      ))}
      {more > 0 && <Badge label={t('members.moreTags', { count: more })} />}
    </View>
  );
}
