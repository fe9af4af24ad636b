import { isRefusal } from '@pipfold/domain/refusals';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { AcceptInvite } from '@/channel/staff/AcceptInvite';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { errorText } from '@/lib/api/errorText';
import { useOperationQuery } from '@/lib/api/useOperationQuery';
import { useDoc } from '@/lib/data/useDoc';
import { switchMode } from '@/shell/switchMode';

/** A pip that the rules keep from this person leads to its channel, with a line saying so. */
function OpenPip({ pipId, channelId }: { pipId: string; channelId: string }) {
  const pip = useDoc('pips', pipId);
  // An earlier "not for you" may date from before this person joined.
  const data = pip.isFetching ? (pip.data ?? undefined) : pip.data;
  return (
    <QueryView
      query={{ ...pip, data }}
      empty={<Redirect href={`/channel/${channelId}?via=privatePip`} />}
    >
      {() => <Redirect href={`/pip/${pipId}`} />}
    </QueryView>
  );
}

/** Opens whatever a link names. An invite only shows the channel: joining is the person's own tap. */
export function LinkScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const resolved = useOperationQuery('links.resolve', { token });
  const { error } = resolved;
  // Accepting a staff invite uses its link up, which must not turn this screen into a refusal.
  const isDead =
    !resolved.data && (isRefusal(error, 'linkInvalid') || isRefusal(error, 'inviteExpired'));

  return (
    <Screen title={t(resolved.data?.link.kind === 'staff' ? 'links.staffTitle' : 'links.title')}>
      {isDead ? (
        <EmptyState
          icon={Unlink}
          title={t('links.dead')}
          message={errorText(error)}
          action={{ label: t('common.nav.toWallet'), onPress: () => switchMode(null) }}
        />
      ) : (
        <QueryView query={resolved}>
          {({ link, channel }) => {
            if (link.kind === 'pip') return <OpenPip {...link} />;
            if (link.kind === 'staff') return <AcceptInvite token={token} channel={channel} />;
            return <Redirect href={`/channel/${link.channelId}?via=invite`} />;
          }}
        </QueryView>
      )}
    </Screen>
  );
}
