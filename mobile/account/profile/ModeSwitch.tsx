import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Button } from '@/components/ui/Button';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useSession } from '@/lib/session/useSession';
import { switchMode } from '@/shell/switchMode';
import { useOwnChannels } from './queries';

/** Chooses between the customer's tabs and those of each channel that the user works for. */
export function ModeSwitch() {
  const { t } = useTranslation();
  const current = useSession((session) => session.channelId);
  const channels = useOwnChannels();

  return (
    <View className="gap-2">
      <OptionGroup label={t('account.mode.label')}>
        <OptionRow
          icon={Wallet}
          title={t('account.mode.customer')}
          subtitle={t('account.mode.customerHint')}
          selected={current === null}
          onPress={() => switchMode(null)}
        />
        <QueryView query={channels} skeleton={<SkeletonRows count={1} />}>
          {(list) =>
            list.map((channel) => (
              <OptionRow
                key={channel.id}
                leading={<ChannelLogo channel={channel} />}
                title={channel.name}
                subtitle={t(channel.owned ? 'account.mode.owner' : 'account.mode.staff')}
                selected={current === channel.id}
                onPress={() => switchMode(channel.id)}
              />
            ))
          }
        </QueryView>
      </OptionGroup>
      <Button
        label={t('account.mode.createChannel')}
        icon={Plus}
        variant="secondary"
        onPress={() => router.push('/new-channel')}
      />
    </View>
  );
}
