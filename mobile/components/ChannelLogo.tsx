import type { Brand } from '@pipfold/domain/channels/model';
import { useState } from 'react';
import { View } from 'react-native';
import { fixedColors } from '@/lib/theme/tokens';
import { useCardColors } from '@/lib/theme/useColors';
import { LogoImage } from './LogoImage';
import { initialOf } from './ui/initialOf';
import { Text } from './ui/Text';

export type ChannelLook = Pick<Brand, 'name' | 'logoUrl' | 'theme'>;

type Props = {
  channel: ChannelLook;
  size?: number;
  /** On the channel's own card the colours swap, so that the tile stands out from the face. */
  onCard?: boolean;
};

/** A channel's logo. Its initial stands in while there is none to show. */
export function ChannelLogo({ channel, size = 40, onCard }: Props) {
  const card = useCardColors(channel.theme);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { logoUrl } = channel;
  const [fill, ink] = onCard ? [card.earned, card.strip] : [card.face, card.ink];
  const showsLogo = loadedUrl === logoUrl;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: showsLogo ? fixedColors.white : fill,
      }}
    >
      {!showsLogo && (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: ink, fontSize: size * 0.46, lineHeight: size * 0.7 }}
        >
          {initialOf(channel.name)}
        </Text>
      )}
      {logoUrl ? <LogoImage url={logoUrl} onLoad={() => setLoadedUrl(logoUrl)} /> : null}
    </View>
  );
}
