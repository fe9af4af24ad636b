import type { Membership } from '@pipfold/domain/members/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format/numbers';
import { useCardColors } from '@/lib/theme/useColors';
import { CardStamps, type StampsShown } from './CardStamps';
import { ChannelLogo, type ChannelLook } from './ChannelLogo';
import { FoldedCard } from './FoldedCard';
import { TierBadge } from './TierBadge';
import { Pop } from './ui/Pop';
import { Text } from './ui/Text';

type Props = {
  channel: ChannelLook;
  caption?: string;
  member?: Pick<Membership, 'memberNo' | 'tier' | 'points'>;
  stamps?: StampsShown;
  children?: ReactNode;
};

/** A channel's card, as the Wallet shows it and as editors preview it. */
export function CardFace({ channel, caption, member, stamps, children }: Props) {
  const { t } = useTranslation();
  const colors = useCardColors(channel.theme);
  const ink = { color: colors.ink };

  return (
    <FoldedCard theme={channel.theme} watermark={!stamps}>
      <View className="flex-row items-center gap-3 pr-[24px]">
        <ChannelLogo channel={channel} onCard />
        <View className="flex-1">
          <Text variant="title" numberOfLines={2} style={ink}>
            {channel.name}
          </Text>
          {caption ? (
            <Text variant="caption" numberOfLines={2} style={ink}>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {stamps && <CardStamps {...stamps} theme={channel.theme} />}
      {children}
      {member && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-0.5">
          <View className="grow flex-row">
            <Pop value={member.points}>
              <Text variant="small" style={ink}>
                <Text variant="display" style={ink}>
                  {formatNumber(member.points)}
                </Text>{' '}
                {t('common.pointsUnit', { count: member.points })}
              </Text>
            </Pop>
          </View>
          <Text variant="label" className="tracking-[0.5px]" style={ink}>
            {t('common.memberNo', { number: member.memberNo })}
          </Text>
          <TierBadge tier={member.tier} plain={{ fill: colors.strip, ink: colors.ink }} />
        </View>
      )}
    </FoldedCard>
  );
}
