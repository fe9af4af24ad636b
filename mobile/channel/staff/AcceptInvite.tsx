import type { Brand } from '@pipfold/domain/channels/model';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { switchMode } from '@/shell/switchMode';

const TERMS = [
  ['scan', ScanLine],
  ['members', Users],
  ['privacy', ShieldCheck],
] as const;

type Props = { token: string; channel: Brand };

/** What a staff invite means, and the button that accepts it. */
export function AcceptInvite({ token, channel }: Props) {
  const { t } = useTranslation();
  const { name } = channel;
  const accept = useOperation('staff.accept', {
    // Reading the link again would only find it used.
    refreshes: false,
    onSuccess({ channelId }) {
      switchMode(channelId);
      toast(t('staff.accept.done', { name }));
    },
  });

  return (
    <>
      <View className="items-center gap-3 pt-4">
        <ChannelLogo channel={channel} size={72} />
        <Text variant="title" className="text-center">
          {t('staff.accept.title', { name })}
        </Text>
        <Text tone="muted" className="text-center">
          {t('staff.accept.message')}
        </Text>
      </View>
      <RowGroup>
        {TERMS.map(([term, icon]) => (
          <ListRow
            key={term}
            icon={icon}
            title={t(`staff.accept.${term}`)}
            subtitle={t(`staff.accept.${term}Hint`)}
          />
        ))}
      </RowGroup>
      {accept.error && <Notice tone="danger" message={errorText(accept.error)} />}
      <Button
        label={t('staff.accept.confirm')}
        loading={accept.isPending}
        onPress={() => accept.mutate({ token })}
      />
    </>
  );
}
