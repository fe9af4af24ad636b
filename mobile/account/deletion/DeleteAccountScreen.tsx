import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { endSession } from '@/lib/session/signInOut';
import { useOwnChannels } from '../profile/queries';
import { OwnedChannel } from './OwnedChannel';

const CONSEQUENCES = [
  { key: 'wallet', icon: WalletCards },
  { key: 'identity', icon: UserRoundX },
  { key: 'totals', icon: ChartColumn },
] as const;

/** Says what deleting the account means, leads through the channels it owns, and asks once more. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const channels = useOwnChannels();
  const owned = channels.data?.filter((channel) => channel.owned);
  const deletion = useOperation('account.delete', {
    refreshes: false,
    async onSuccess() {
      await endSession();
      toast(t('account.deleteAccount.done'));
    },
  });

  return (
    <Screen
      title={t('account.deleteAccount.title')}
      footer={
        <Button
          label={t('account.deleteAccount.action')}
          variant="danger"
          className="flex-1"
          disabled={owned?.length !== 0}
          onPress={() => setAsking(true)}
        />
      }
    >
      <QueryView query={{ ...channels, data: owned }} empty={null}>
        {(list) => (
          <Section
            title={t('account.deleteAccount.channelsFirst', { count: list.length })}
            hint={t('account.deleteAccount.channelsHint')}
          >
            {list.map((channel) => (
              <OwnedChannel key={channel.id} channel={channel} />
            ))}
          </Section>
        )}
      </QueryView>
      <Section title={t('account.deleteAccount.consequences')}>
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`account.deleteAccount.${key}.title`)}
              subtitle={t(`account.deleteAccount.${key}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <ConfirmSheet
        destructive
        open={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t('account.deleteAccount.confirmTitle')}
        message={t('account.deleteAccount.confirmMessage')}
        confirmLabel={t('account.deleteAccount.confirm')}
        loading={deletion.isPending}
        error={deletion.error && errorText(deletion.error)}
        onConfirm={() => deletion.mutate({})}
      />
    </Screen>
  );
}
