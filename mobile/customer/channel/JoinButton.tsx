import type { Channel } from '@pipfold/domain/channels/model';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { haptic } from '@/lib/platform/haptics';

type Props = { channel: Channel; isMember: boolean };

/** Joins a channel, and for a member leads to their card. */
export function JoinButton({ channel, isMember }: Props) {
  const { t } = useTranslation();
  const join = useOperation('members.join', {
    onSuccess() {
      haptic('success');
      toast(t('channel.page.joined'), { tone: 'success' });
    },
  });

  if (isMember) {
    return (
      <Button
        label={t('channel.page.openCard')}
        icon={Wallet}
        variant="tinted"
        onPress={() => router.dismissTo(`/membership/${channel.id}`)}
        className="flex-1"
      />
    );
  }
  return (
    <View className="flex-1 gap-3">
      {join.error && <Notice tone="danger" message={errorText(join.error)} />}
      <Button
        label={t('channel.page.join')}
        loading={join.isPending}
        onPress={() => join.mutate({ channelId: channel.id })}
      />
    </View>
  );
}
