import { isOfKind, type CampaignKind } from '@pipfold/domain/campaigns/model';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { audienceOfParam } from '@/channel/audiences/audienceParam';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/lib/data/useNow';
import { useOffice } from '@/lib/session/useOffice';
import { campaignPageHref, newCampaignHref, type EditorParams } from '../hrefs';
import type { KindUi } from '../kindUi';
import { useCampaignAtOpening } from '../queries';
import { DraftEditor } from './DraftEditor';

function readParams({ id, audience }: EditorParams) {
  const namedId = z.uuid().safeParse(id).data;
  return {
    namedId,
    campaignId: namedId ?? uuid.v4(),
    audience: audience === undefined ? ('all' as const) : audienceOfParam(audience),
  };
}

type Props<Kind extends CampaignKind> = { ui: KindUi<Kind> };

/** The editor of any kind of campaign: it opens the draft that the route names, or a new one. */
export function CampaignEditor<Kind extends CampaignKind>({ ui }: Props<Kind>) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const now = useNow();
  const params = useLocalSearchParams<EditorParams>();
  // Read once: the first save puts the new draft's id in the route.
  const [{ namedId, campaignId, audience }] = useState(() => readParams(params));
  const opened = useCampaignAtOpening(namedId);
  const stored = opened.data;

  if (namedId && stored === undefined) {
    return (
      <Screen title={t(`campaigns.kind.${ui.kind}.name`)} width="wide">
        <QueryView query={opened} />
      </Screen>
    );
  }

  if (stored) {
    const isOurDraft = stored.status === 'draft' && stored.channelId === channel.id;
    if (!isOurDraft || !isOfKind(stored, ui.kind)) {
      return <Redirect href={campaignPageHref(campaignId)} />;
    }
    return <DraftEditor ui={ui} campaignId={campaignId} initial={stored.draft} isStored />;
  }

  if (!audience) {
    const startAfresh = () => router.replace(newCampaignHref(ui.kind));
    return (
      <Screen title={t(`campaigns.kind.${ui.kind}.new`)}>
        <EmptyState
          icon={Users}
          title={t('campaigns.editor.badAudience')}
          action={{ label: t('campaigns.editor.startAfresh'), onPress: startAfresh }}
        />
      </Screen>
    );
  }

  const initial = { ...ui.blank(channel, now, params), audience };
  return <DraftEditor ui={ui} campaignId={campaignId} initial={initial} isStored={false} />;
}
