import type { Campaign } from '@pipfold/domain/campaigns/model';
import { canExtend, statusAt } from '@pipfold/domain/campaigns/status';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useNow } from '@/lib/data/useNow';
import { editorHref } from '../hrefs';
import { ExtendRow } from './ExtendRow';

type Props = { campaign: Campaign; children: ReactNode };

/** The steps of the life cycle that are open to a published campaign. */
export function CampaignActions({ campaign, children }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, channelId, kind, title, endsAt } = campaign;
  const target = { channelId, campaignId: id };
  const status = statusAt(campaign, now);
  const [askingToEnd, setAskingToEnd] = useState(false);
  // Kept until it has been used, so that a retry makes no second copy.
  const [copyId, setCopyId] = useState(() => uuid.v4());

  const end = useOperation('campaigns.end', { onSuccess: () => setAskingToEnd(false) });
  const unschedule = useOperation('campaigns.unschedule', {
    onSuccess: () => router.replace(editorHref(kind, { id })),
  });
  const duplicate = useOperation('campaigns.duplicate', {
    refreshes: false,
    onSuccess() {
      setCopyId(uuid.v4());
      router.push(editorHref(kind, { id: copyId }));
    },
  });
  const error = unschedule.error ?? duplicate.error;

  return (
    <Section title={t('campaigns.page.manage')}>
      {error && <Notice tone="danger" message={errorText(error)} />}
      <RowGroup>
        {status === 'scheduled' && (
          <ListRow
            icon={Undo}
            title={t('campaigns.page.unschedule')}
            subtitle={t('campaigns.page.unscheduleHint')}
            disabled={unschedule.isPending}
            onPress={() => unschedule.mutate(target)}
          />
        )}
        {endsAt !== null && canExtend(campaign, now) && (
          <ExtendRow campaignId={id} endsAt={endsAt} />
        )}
        <ListRow
          icon={Copy}
          title={t('campaigns.page.duplicate')}
          subtitle={t('campaigns.page.duplicateHint')}
          disabled={duplicate.isPending}
          onPress={() => duplicate.mutate({ ...target, copyId })}
        />
        {status === 'live' && (
          <ListRow
            icon={CircleStop}
            title={t('campaigns.page.end')}
            tone="danger"
            onPress={() => setAskingToEnd(true)}
          />
        )}
      </RowGroup>
      {children}
      <ConfirmSheet
        open={askingToEnd}
        onClose={() => setAskingToEnd(false)}
        icon={CircleStop}
        title={t('campaigns.page.endTitle', { title })}
        message={t(`campaigns.kind.${kind}.endMessage`)}
        confirmLabel={t('campaigns.page.endConfirm')}
        destructive
        loading={end.isPending}
        error={end.error ? errorText(end.error) : undefined}
        onConfirm={() => end.mutate(target)}
      />
    </Section>
  );
}
