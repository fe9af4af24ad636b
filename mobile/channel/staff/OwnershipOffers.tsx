import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useDoc } from '@/lib/data/useDoc';
import { useRoles } from '@/lib/session/useRoles';

function Offer({ channelId }: { channelId: string }) {
  const { t } = useTranslation();
  const channel = useDoc('channels', channelId).data;
  const name = channel?.name ?? '';
  const answer = useOperation('staff.answerOffer', {
    onSuccess: (_, { accept }) =>
      toast(accept ? t('staff.offer.accepted', { name }) : t('staff.offer.declined')),
  });
  if (!channel) return null;

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <ChannelLogo channel={channel} />
        <Text variant="heading" className="flex-1">
          {t('staff.offer.title', { name })}
        </Text>
      </View>
      <Text variant="small" tone="muted">
        {t('staff.offer.message')}
      </Text>
      {answer.error && <Notice tone="danger" message={errorText(answer.error)} />}
      <Grid minItemWidth={96} maxColumns={2}>
        {[false, true].map((accept) => (
          <Button
            key={String(accept)}

            variant={accept ? 'primary' : 'secondary'}
            label={t(accept ? 'staff.offer.accept' : 'staff.offer.decline')}
            loading={answer.isPending && answer.variables.accept === accept}
            onPress={() => answer.mutate({ channelId, accept })}
          />
        ))}
      </Grid>
    </Panel>
  );
}

/** Channels that their owners want to hand to this user. */
export function OwnershipOffers() {
  const offered = useRoles().data?.filter(({ ownershipOffered }) => ownershipOffered);
  return offered?.map(({ channelId }) => <Offer key={channelId} channelId={channelId} />);
}
