import type { Tier } from '@pipfold/domain/members/model';
import Crown from 'lucide-react-native/icons/crown';
import Medal from 'lucide-react-native/icons/medal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tierColors } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const ICONS = { basic: null, silver: Medal, gold: Crown };

type Props = {
  tier: Tier;
  /** The colours of the basic tier, which has no metal and blends in with its ground. */
  plain?: { fill: string; ink: string };
};

/** A member's tier, in its metal. */
export function TierBadge({ tier, plain }: Props) {
  const { t } = useTranslation();
  const { sunken, muted } = useColors();
  const { fill, ink } =
    tier === 'basic' ? (plain ?? { fill: sunken, ink: muted }) : tierColors[tier];
  const icon = ICONS[tier];
  return (
    <View className="flex-row">
      <View
        className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: fill }}
      >
        {icon && <Icon icon={icon} size={13} color={ink} strokeWidth={2} />}
        <Text variant="caption" weight="medium" style={{ color: ink }}>
          {t(`common.tier.${tier}`)}
        </Text>
      </View>
    </View>
  );
}
