import type { CampaignKind, Drafts } from '@pipfold/domain/campaigns/model';
import type { CampaignWithDraft } from '@pipfold/domain/campaigns/operations';
import { useState } from 'react';
import { useWatch, type DefaultValues, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorLayout } from '@/components/ui/EditorLayout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Steps } from '@/components/ui/Steps';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { errorText } from '@/lib/api/errorText';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';
import type { KindUi } from '../kindUi';
import { DeleteDraftButton } from './DeleteDraftButton';
import { EditorFooter } from './EditorFooter';
import { PublishProblem } from './PublishProblem';
import { ReviewStep } from './ReviewStep';
import { useAutosave } from './useAutosave';
import { usePublishing } from './usePublishing';

type Props<Kind extends CampaignKind> = {
  ui: KindUi<Kind>;
  campaignId: string;
  initial: Drafts[Kind];
  isStored: boolean;
};

/** A draft's steps beside its preview, ending in Review and Publish. */
export function DraftEditor<Kind extends CampaignKind>({
  ui,
  campaignId,
  initial,
  isStored,
}: Props<Kind>) {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const form = useZodForm(ui.schema(channel), initial as DefaultValues<Drafts[Kind]>);
  const draft = useWatch({ control: form.control }) as Drafts[Kind];
  const campaign = { channelId: channel.id, campaignId, kind: ui.kind, draft } as CampaignWithDraft;

  const steps = ui.steps();
  const [position, setPosition] = useState(0);
  const step = steps[position];
  const autosave = useAutosave(campaign, isStored);
  const publishing = usePublishing(campaign, !step, autosave);

  function goTo(next: number) {
    publishing.forgetError();
    setPosition(next);
  }

  // A fault in a step still to come does not hold this one up.
  function stopAtFault(errors: FieldErrors<Drafts[Kind]>) {
    const faulty = steps.findIndex(({ fields }) => fields.some((field) => field in errors));
    goTo(faulty >= 0 && faulty <= position ? faulty : position + 1);
  }

  const goOn = form.handleSubmit(() => goTo(position + 1), stopAtFault);

  return (
    <Screen
      title={t(`campaigns.kind.${ui.kind as CampaignKind}.${isStored ? 'edit' : 'new'}`)}
      subtitle={t(`campaigns.editor.save.${autosave.state}`)}
      width="wide"
      page={publishing.error ? 'problem' : position}
      actions={
        autosave.isStored && <DeleteDraftButton campaignId={campaignId} autosave={autosave} />
      }
      footer={
        <EditorFooter
          publishing={publishing}
          onPrevious={position > 0 ? () => goTo(position - 1) : undefined}
          onNext={step && (() => void goOn())}
        />
      }
    >
      <UnsavedGuard when={autosave.state === 'failed'} />
      <Steps
        steps={[...steps.map(({ title }) => title), t('campaigns.editor.review')]}
        current={position}
        onSelect={publishing.isPending ? undefined : goTo}
      />
      {!step && (
        <PublishProblem publishing={publishing} fixFor={(error) => ui.fixFor?.(error, form)} />
      )}
      {step && autosave.error && (
        <Notice
          tone="danger"
          title={t('campaigns.editor.saveFailed')}
          message={errorText(autosave.error)}
          action={{ label: t('common.retry'), onPress: autosave.retry }}
        />
      )}
      <EditorLayout preview={<ui.Preview draft={draft} />}>
        {step ? (
          <step.Fields form={form} />
        ) : (
          <ReviewStep ui={ui} campaignId={campaignId} draft={draft} review={publishing.review} />
        )}
      </EditorLayout>
    </Screen>
  );
}
