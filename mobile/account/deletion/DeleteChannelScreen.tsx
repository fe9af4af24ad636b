import Gift from 'lucide-react-native/icons/gift';
import Stamp from 'lucide-react-native/icons/stamp';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { formatNumber } from '@/lib/format/numbers';
import { useOffice } from '@/lib/session/useOffice';

const LOSSES = [
  { key: 'members', icon: Users },
  { key: 'coupons', icon: Ticket },
  { key: 'stampCards', icon: Stamp },
  { key: 'rewards', icon: Gift },
] as const;

/** Shows what members would lose, and deletes the channel once its name is typed. The office then closes. */
export function DeleteChannelScreen() {
  const { t } = useTranslation();
  const { id: channelId, name } = useOffice().channel;
  const [typedName, setTypedName] = useState('');
  const losses = useOperationQuery('channels.countLosses', { channelId });
  const deletion = useOperation('channels.delete', {
    refreshes: false,
    onSuccess: () => toast(t('account.deleteChannel.done', { name })),
  });

  return (
    <Screen
      title={t('account.deleteChannel.title')}
      footer={
        <Button
          label={t('account.deleteChannel.action')}
          variant="danger"
          className="flex-1"
          disabled={!typedName.trim()}
          loading={deletion.isPending || deletion.isSuccess}
          onPress={() => deletion.mutate({ channelId, name: typedName })}
        />
      }
    >
      <Notice
        tone="warning"
        title={t('account.deleteChannel.warningTitle')}
        message={t('account.deleteChannel.warning')}
      />
      <Section title={t('account.deleteChannel.losses')}>
        <QueryView query={losses}>
          {(counts) => (
            <Grid minItemWidth={130} maxColumns={2}>
              {LOSSES.map(({ key, icon }) => (
                <StatTile
                  key={key}
                  icon={icon}
                  tone="neutral"
                  label={t(`account.deleteChannel.${key}`)}
                  value={formatNumber(counts[key])}
                />
              ))}
            </Grid>
          )}
        </QueryView>
      </Section>
      <TextField
        label={t('account.deleteChannel.nameLabel')}
        hint={t('account.deleteChannel.nameHint', { name })}
        value={typedName}
        onChange={setTypedName}
        error={deletion.error ? errorText(deletion.error) : undefined}
        maxLength={120}
        autoCorrect={false}
      />
    </Screen>
  );
}
