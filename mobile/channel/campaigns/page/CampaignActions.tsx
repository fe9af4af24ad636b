import type { Campaign } from '@pipfold/domain/campaigns/model';
import { canExtend, statusAt } from '@pipfold/domain/campaigns/status';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/lib/api/errorText';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { useOperation } from '@/lib/api/useOperation';
import { useNow } from '@/lib/data/useNow';
import { editorHref } from '../hrefs';
import { ExtendButton } from './ExtendButton';

const QUIET = { variant: 'secondary', size: 'sm' } as const;

type Props = { campaign: Campaign };

/** The steps of the life cycle that are open to a published campaign. */
export function CampaignActions({ campaign }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, channelId, kind, title, endsAt } = campaign;
  const target = { channelId, campaignId: id };
  const status = statusAt(campaign, now);
  // Kept until it has been used, so that a retry makes no second copy.
  const [copyId, setCopyId] = useState(() => uuid.v4());

  const end = useConfirmedOperation('campaigns.end', target);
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
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {status === 'scheduled' && (
          <Button
            {...QUIET}
            icon={Undo}
            label={t('campaigns.page.unschedule')}
            loading={unschedule.isPending}
            onPress={() => unschedule.mutate(target)}
          />
        )}
        {endsAt !== null && canExtend(campaign, now) && (
          <ExtendButton campaignId={id} endsAt={endsAt} />
        )}
        <Button
          {...QUIET}
          icon={Copy}
          label={t('campaigns.page.duplicate')}
          loading={duplicate.isPending}
          onPress={() => duplicate.mutate({ ...target, copyId })}
        />
        {status === 'live' && (
          <Button {...QUIET} icon={CircleStop} label={t('campaigns.page.end')} onPress={end.ask} />
        )}
      </View>
      {error && <Notice tone="danger" message={errorText(error)} />}
      <ConfirmSheet
        {...end.sheet}
        icon={CircleStop}
        title={t('campaigns.page.endTitle', { title })}
        message={t(`campaigns.kind.${kind}.endMessage`)}
        confirmLabel={t('campaigns.page.endConfirm')}
        destructive
      />
    </View>
  );
}
