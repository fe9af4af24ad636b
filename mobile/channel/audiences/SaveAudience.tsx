import { AUDIENCE_LIMITS, type Audience, type MemberFilter } from '@pipfold/domain/audiences/model';
import { audienceNameForm } from '@pipfold/domain/audiences/operations';
import { foldText } from '@pipfold/domain/text';
import { isEqual } from 'es-toolkit';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useZodForm } from '@/lib/forms/useZodForm';
import { useOffice } from '@/lib/session/useOffice';
import { useSavedAudiences } from './queries';

type Props = { audience: Audience };

function NameForm({ filter, onDone }: { filter: MemberFilter; onDone: () => void }) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const form = useZodForm(audienceNameForm, { name: '' });
  const typed = foldText(useWatch({ control: form.control, name: 'name' }).trim());
  const isTaken = useSavedAudiences().some(({ name }) => foldText(name) === typed);
  const save = useOperation('audiences.save', { refreshes: false, onSuccess: onDone });
  const submit = form.handleSubmit(({ name }) => save.mutate({ channelId, name, filter }));

  return (
    <View className="gap-3">
      <FormTextField
        control={form.control}
        name="name"
        label={t('audiences.saved.name')}
        placeholder={t('audiences.saved.placeholder')}
        hint={isTaken && save.isIdle ? t('audiences.saved.replaces') : undefined}
        maxLength={AUDIENCE_LIMITS.nameLength}
        autoFocus
        onSubmitEditing={submit}
      />
      {save.error && <Notice tone="danger" message={errorText(save.error)} />}
      <View className="flex-row gap-2">
        <Button
          label={t('common.save')}
          variant="tinted"
          size="sm"
          loading={save.isPending}
          onPress={submit}
        />
        <Button label={t('common.cancel')} variant="ghost" size="sm" onPress={onDone} />
      </View>
    </View>
  );
}

/** Saves a filter under a name, or deletes the saved audience that it already is. */
export function SaveAudience({ audience }: Props) {
  const { t } = useTranslation();
  const [isNaming, setNaming] = useState(false);
  const saved = useSavedAudiences().find(({ filter }) => isEqual(filter, audience));
  const remove = useOperation('audiences.delete', { refreshes: false });

  if (isNaming && audience !== 'all') {
    return <NameForm filter={audience} onDone={() => setNaming(false)} />;
  }

  const action = saved
    ? {
        label: t('audiences.saved.delete', { name: saved.name }),
        icon: BookmarkMinus,
        onPress: () => remove.mutate({ channelId: saved.channelId, audienceId: saved.id }),
      }
    : { label: t('audiences.saved.save'), icon: BookmarkPlus, onPress: () => setNaming(true) };

  return (
    <>
      <Button
        {...action}
        variant="ghost"
        size="sm"
        disabled={audience === 'all'}
        loading={remove.isPending}
        className="-my-2 -ms-3.5 max-w-full self-start"
      />
      {remove.error && <Notice tone="danger" message={errorText(remove.error)} />}
    </>
  );
}
