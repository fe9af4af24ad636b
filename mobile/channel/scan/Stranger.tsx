import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useOffice } from '@/lib/session/useOffice';
import type { TillEvent } from './till';
import { useTillOperation } from './useTillOperation';

type Props = { memberCode: string; report: (event: TillEvent) => void };

/** Someone who is not a member. Their name stays hidden until they are. */
export function Stranger({ memberCode, report }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const add = useTillOperation('counter.addMember', report, (guest) => ({ kind: 'added', guest }));

  return (
    <Panel>
      <View className="items-center gap-3 py-6">
        <IconDisc icon={UserPlus} size={72} />
        <Text variant="display" className="text-center">
          {t('scan.stranger.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('scan.stranger.message')}
        </Text>
      </View>
      <Button
        size="lg"
        label={t('scan.stranger.add')}
        loading={add.isPending}
        onPress={() => add.mutate({ channelId, memberCode })}
      />
    </Panel>
  );
}
