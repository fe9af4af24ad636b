import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import { hashKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '@/components/ui/toast';
import { callOperation } from '@/lib/api/callOperation';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOnline } from '@/lib/data/useOnline';
import { useCloseWarning } from '@/lib/platform/browserTab';
import type { EditorParams } from '../hrefs';

const PAUSE_IN_TYPING_MS = 900;

type SaveState = 'untouched' | 'saving' | 'saved' | 'failed';

/** The editor is gone by the time this answers, so a failure offers its retry in a toast. */
function saveAfterLeaving(campaign: CampaignWithDraft) {
  callOperation('campaigns.saveDraft', campaign).catch((error: unknown) => {
    const action = { label: t('common.retry'), onPress: () => saveAfterLeaving(campaign) };
    toast(errorText(error, t('campaigns.editor.saveFailed')), { tone: 'danger', action });
  });
}

/** Saves a draft at each pause and on leaving, one save at a time. An untouched one is never saved. */
export function useAutosave(campaign: CampaignWithDraft, wasStored: boolean) {
  const navigation = useNavigation<{ setParams(params: EditorParams): void }>();
  const online = useOnline();
  const version = hashKey([campaign]);
  const [saved, setSaved] = useState({ version, isStored: wasStored });
  const suspended = useRef(false);
  const inFlight = useRef<Promise<unknown>>(null);

  const save = useOperation('campaigns.saveDraft', {
    refreshes: false,
    onSuccess(_, input) {
      setSaved({ version: hashKey([input]), isStored: true });
      if (!saved.isStored) navigation.setParams({ id: input.campaignId, audience: undefined });
    },
  });
  const isBehind = version !== saved.version;
  const wasRefused = save.isError && hashKey([save.variables]) === version;
  const hasFailed = isBehind && (save.isError || !online);

  function saveNow() {
    // The failure is shown from `save.error`.
    if (!suspended.current) inFlight.current = save.mutateAsync(campaign).catch(() => null);
  }

  const isDue = isBehind && online && !save.isPending && !wasRefused;
  const onPause = useEffectEvent(saveNow);
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(onPause, PAUSE_IN_TYPING_MS);
    return () => clearTimeout(timer);
  }, [isDue, version]);

  const onLeave = useEffectEvent(async () => {
    if (suspended.current || hasFailed || !(isBehind || save.isPending)) return;
    await inFlight.current;
    saveAfterLeaving(campaign);
  });
  useEffect(() => () => void onLeave(), []);
  useCloseWarning(isBehind);

  function state(): SaveState {
    if (hasFailed) return 'failed';
    if (isBehind) return 'saving';
    return saved.isStored ? 'saved' : 'untouched';
  }

  return {
    state: state(),
    isStored: saved.isStored,
    error: hasFailed ? save.error : null,
    retry: saveNow,
    /** Stops saving and then does `last`, once. No late save can land after a Publish or a delete. */
    suspendFor(last: () => void) {
      if (suspended.current) return;
      suspended.current = true;
      void Promise.resolve(inFlight.current).then(last);
    },
    resume() {
      suspended.current = false;
      if (isBehind) saveNow();
    },
  };
}

export type Autosave = ReturnType<typeof useAutosave>;
