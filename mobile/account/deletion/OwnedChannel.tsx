import type { Channel } from '@pipfold/domain/channels/model';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { setMode } from '@/lib/session/useSession';

type Props = { channel: Channel };

/** A channel that stands in the way of deleting its owner's account, with the two ways to part with it. */
export function OwnedChannel({ channel }: Props) {
  const { t } = useTranslation();

  function openSettings(page: 'staff' | 'delete') {
    setMode(channel.id);
    router.push(`/office/settings/${page}`);
  }

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <ChannelLogo channel={channel} />
        <Text variant="heading" className="flex-1">
          {channel.name}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('account.deleteAccount.transfer')}
          variant="secondary"
          className="grow"
          onPress={() => openSettings('staff')}
        />
        <Button
          label={t('account.deleteChannel.title')}
          variant="secondary"
          className="grow"
          onPress={() => openSettings('delete')}
        />
      </View>
    </Panel>
  );
}
