import { channelForm } from '@pipfold/domain/channels/operations';
import { pick } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageField } from '@/components/ImageField';
import { toast } from '@/components/ui/toast';
import { leaveUnguarded, UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';
import { ChannelEditor } from './form/ChannelEditor';

/** Changes a channel's name, look and place. */
export function ChannelProfileScreen() {
  const { t } = useTranslation();
  const { channel } = useOffice();
  const form = useZodForm(channelForm, pick(channel, channelForm.keyof().options));
  const [logoUrl, setLogoUrl] = useState(channel.logoUrl);
  const save = useOperation('channels.update', {
    onSuccess() {
      toast(t('channel.profile.saved'), { tone: 'success' });
      leaveUnguarded(() =>
        router.canGoBack() ? router.back() : router.replace('/office/settings'),
      );
    },
  });

  return (
    <ChannelEditor
      title={t('channel.profile.title')}
      form={form}
      logoUrl={logoUrl}
      submitLabel={t('common.save')}
      onSubmit={(values) => save.mutate({ ...values, logoUrl, channelId: channel.id })}
      saving={save}
    >
      <ImageField
        label={t('channel.form.logo')}
        shape="square"
        channelId={channel.id}
        value={logoUrl}
        onChange={setLogoUrl}
      />
      <UnsavedGuard when={form.formState.isDirty || logoUrl !== channel.logoUrl} />
    </ChannelEditor>
  );
}
