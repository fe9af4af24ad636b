import { MEMBER_LIMITS, type Member } from '@pipfold/domain/members/model';
import { tidyParagraphs } from '@pipfold/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';

type Props = { member: Member };

/** The channel's note on a member. */
export function NoteForm({ member: { channelId, userId, note: stored } }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const note = typed ?? stored;
  const isDirty = tidyParagraphs(note) !== stored;
  const save = useOperation('members.saveNote', {
    refreshes: false,
    onSuccess: () => toast(t('common.saved'), { tone: 'success' }),
  });

  return (
    <View className="gap-3">
      <TextField
        multiline
        label={t('members.detail.note')}
        placeholder={t('members.detail.notePlaceholder')}
        hint={t('members.detail.noteHint')}
        error={save.error && isDirty ? errorText(save.error) : undefined}
        maxLength={MEMBER_LIMITS.noteLength}
        counter={isDirty}
        value={note}
        onChange={setTyped}
      />
      {isDirty && (
        <Button
          label={t('members.detail.saveNote')}
          loading={save.isPending}
          onPress={() => save.mutate({ channelId, userId, note })}
        />
      )}
      <UnsavedGuard when={isDirty} />
    </View>
  );
}
