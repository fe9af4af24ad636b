import { channelForm } from '@pipfold/domain/channels/operations';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import { leaveUnguarded, UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { switchMode } from '@/shell/switchMode';
import { ChannelEditor } from './form/ChannelEditor';

/** Creates a channel and takes its owner to it. */
export function NewChannelScreen() {
  const { t } = useTranslation();
  const form = useZodForm(channelForm, {
    name: '',
    theme: 'berry',
    category: undefined,
    area: '',
    address: '',
  });
  const create = useOperation('channels.create', {
    onSuccess({ channelId }, { name }) {
      toast(t('channel.create.done', { name }), { tone: 'success' });
      leaveUnguarded(() => switchMode(channelId));
    },
  });

  return (
    <ChannelEditor
      title={t('channel.create.title')}
      form={form}
      logoUrl={null}
      submitLabel={t('channel.create.submit')}
      onSubmit={create.mutate}
      saving={create}
    >
      <UnsavedGuard when={form.formState.isDirty} />
    </ChannelEditor>
  );
}
