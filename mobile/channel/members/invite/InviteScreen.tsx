import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardFace } from '@/components/CardFace';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { ListRow } from '@/components/ui/ListRow';
import { QrCode } from '@/components/ui/QrCode';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useIsWide } from '@/components/ui/useIsWide';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { copyLink } from '@/lib/platform/copyLink';
import { printHtml } from '@/lib/platform/printHtml';
import { shareLink } from '@/lib/platform/shareLink';
import { useOffice } from '@/lib/session/useOffice';
import { posterHtml } from './poster';
import { ResetInvite } from './ResetInvite';

type Props = { url: string };

function ShareInvite({ url }: Props) {
  const { t } = useTranslation();
  const title = t('members.invite.shareTitle', { name: useOffice().channel.name });
  return (
    <Section title={t('members.invite.link')} hint={t('members.invite.linkHint')}>
      <View className="rounded-input bg-sunken px-3.5 py-3">
        <Text variant="small" selectable numberOfLines={1}>
          {url}
        </Text>
      </View>
      <Grid minItemWidth={128} maxColumns={2}>
        <Button
          label={t('members.invite.copy')}
          icon={Copy}
          variant="secondary"
          onPress={() => copyLink(url)}
        />
        <Button
          label={t('members.invite.share')}
          icon={Share}
          onPress={() => shareLink({ url, title })}
        />
      </Grid>
    </Section>
  );
}

function AtTheCounter({ url }: Props) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const print = useMutation({
    mutationFn: async () =>
      printHtml({ name: t('members.poster.file'), html: await posterHtml(channel, url) }),
    onError: () => toast(t('members.invite.posterFailed'), { tone: 'danger' }),
  });

  return (
    <Section title={t('members.invite.atCounter')}>
      <RowGroup>
        <ListRow
          icon={Printer}
          title={t('members.invite.poster')}
          subtitle={t('members.invite.posterHint')}
          disabled={print.isPending}
          onPress={print.mutate}
        />
        <ListRow
          icon={ScanLine}
          title={t('members.invite.scan')}
          subtitle={t('members.invite.scanHint')}
          onPress={() => router.dismissTo('/office/scan')}
        />
      </RowGroup>
    </Section>
  );
}

/** Every way of bringing members in: a QR code, a link, a poster and the scanner. */
export function InviteScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const isWide = useIsWide();
  const invite = useOperationQuery('links.invite', { channelId: channel.id });

  return (
    <Screen title={t('members.invite.title')} width={isWide ? 'wide' : 'narrow'}>
      <QueryView query={invite} skeleton={<Skeleton className="h-80 rounded-card" />}>
        {({ url }) => (
          <View className={isWide ? 'flex-row items-start gap-8' : 'gap-6'}>
            <View className={isWide ? 'w-1/2 max-w-[420px]' : undefined}>
              <CardFace channel={channel} caption={t('members.invite.scanToJoin')}>
                <View className={isWide ? 'py-10' : 'pb-3 pt-1'}>
                  <QrCode value={url} label={t('members.invite.qr')} size={isWide ? 260 : 232} />
                </View>
              </CardFace>
            </View>
            <View className={isWide ? 'flex-1 gap-6' : 'gap-6'}>
              <ShareInvite url={url} />
              <AtTheCounter url={url} />
              <ResetInvite />
            </View>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
