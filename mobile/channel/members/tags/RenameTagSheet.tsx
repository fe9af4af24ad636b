import { tagForm } from '@pipfold/domain/members/operations';
import { TAG_LIMITS, tagOf } from '@pipfold/domain/members/tags';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';
import { useChannelTags } from '../../audiences/queries';

type Props = { tag: string; onClose: () => void };

/** Renames a tag, and says so when the new name would merge it into another. */
export function RenameTagSheet({ tag: from, onClose }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const form = useZodForm(tagForm, { tag: from });
  const to = tagOf(useWatch({ control: form.control, name: 'tag' }));
  const merges = useChannelTags().data?.tags.includes(to) && to !== from;
  const rename = useOperation('members.renameTag', { onSuccess: onClose });
  const submit = form.handleSubmit(() => rename.mutate({ channelId, from, to }));

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('members.tags.rename', { tag: from })}
      message={t('members.tags.renameHint')}
      confirmLabel={t(merges ? 'members.tags.mergeAction' : 'members.tags.renameAction')}
      loading={rename.isPending}
      error={rename.error && errorText(rename.error)}
      onConfirm={submit}
    >
      <FormTextField
        control={form.control}
        name="tag"
        label={t('members.tags.newName')}
        hint={merges ? t('members.tags.mergeHint', { tag: to }) : undefined}
        maxLength={TAG_LIMITS.length}
        autoCapitalize="none"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
