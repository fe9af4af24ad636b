import { TAG_LIMITS, tagOf } from '@pipfold/domain/members/tags';
import { partition, union } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useChannelTags } from '../../audiences/queries';
import { UpdateSheet, type UpdateSheetProps } from '../UpdateSheet';

/** Puts tags on one member or many, and takes them off. Tags that are not touched stay as they are. */
export function TagSheet(props: UpdateSheetProps) {
  const { members } = props;
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(new Map<string, boolean>());
  const [typed, setTyped] = useState('');
  const tags = union(useChannelTags().data?.tags ?? [], [...chosen.keys()]);
  const total = members.length;

  // A tag that was typed and not yet added is saved too.
  const withTyped = tagOf(typed) ? new Map(chosen).set(tagOf(typed), true) : chosen;
  const [addTags, removeTags] = partition(
    [...withTyped.keys()],
    (tag) => withTyped.get(tag) === true,
  );

  function addTyped() {
    setChosen(withTyped);
    setTyped('');
  }

  function chipFor(tag: string) {
    const having = members.filter((member) => member.tags.includes(tag)).length;
    const selected = chosen.get(tag) ?? having === total;
    const isPartial = !chosen.has(tag) && having > 0 && !selected;
    return (
      <Chip
        key={tag}
        label={isPartial ? t('members.tagSheet.partly', { tag, having, total }) : tag}
        icon={selected ? Check : undefined}
        selected={selected}
        onPress={() => setChosen(new Map(chosen).set(tag, !selected))}
      />
    );
  }

  return (
    <UpdateSheet
      {...props}
      title={
        total > 1
          ? t('members.tagSheet.titleMany', { total })
          : t('members.tagSheet.titleOne', { name: members[0]?.displayName })
      }
      changes={withTyped.size > 0 ? { addTags, removeTags } : null}
    >
      <Text variant="small" tone="muted">
        {t('members.tagSheet.hint')}
      </Text>
      {tags.length > 0 && <ChipRow wrap>{tags.map(chipFor)}</ChipRow>}
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('members.tagSheet.new')}
          placeholder={t('members.tagSheet.placeholder')}
          value={typed}
          onChange={setTyped}
          maxLength={TAG_LIMITS.length}
          autoCapitalize="none"
          submitBehavior="submit"
          onSubmitEditing={addTyped}
          className="flex-1"
        />
        <Button
          label={t('members.tagSheet.add')}
          variant="tinted"
          disabled={!tagOf(typed)}
          onPress={addTyped}
        />
      </View>
    </UpdateSheet>
  );
}
