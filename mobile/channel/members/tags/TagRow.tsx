import type { Retagging } from '@pipfold/domain/members/model';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useConfirmedOperation } from '@/lib/api/useConfirmedOperation';
import { useOffice } from '@/lib/session/useOffice';
import { membersHref } from '../membersHref';
import { RenameTagSheet } from './RenameTagSheet';

type Props = { tag: string; count: number | undefined; retagging: Retagging | undefined };

/** A tag, which leads to its members and can be renamed or deleted. */
export function TagRow({ tag, count, retagging }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const [isRenaming, setRenaming] = useState(false);
  const remove = useConfirmedOperation('members.deleteTag', { channelId, tag });
  const isChanging = retagging?.from === tag;

  function status() {
    if (!isChanging) return count === undefined ? '…' : t('members.count', { count });
    return retagging.to
      ? t('members.tags.renaming', { tag: retagging.to })
      : t('members.tags.deleting');
  }

  return (
    <View className="flex-row items-center pe-2">
      <View className="flex-1">
        <ListRow
          leading={<IconDisc icon={Tag} />}
          title={tag}
          subtitle={status()}
          trailing={isChanging && <Spinner />}
          onPress={() => router.dismissTo(membersHref({ tags: [tag] }))}
        />
      </View>
      {(['rename', 'delete'] as const).map((action) => (
        <IconButton
          key={action}
          icon={action === 'rename' ? Pencil : Trash}
          variant="plain"
          label={t(`members.tags.${action}`, { tag })}
          disabled={Boolean(retagging)}
          onPress={action === 'rename' ? () => setRenaming(true) : remove.ask}
        />
      ))}

      {isRenaming && <RenameTagSheet tag={tag} onClose={() => setRenaming(false)} />}
      <ConfirmSheet
        {...remove.sheet}
        destructive
        icon={Trash}
        title={t('members.tags.delete', { tag })}
        message={t('members.tags.deleteMessage')}
        confirmLabel={t('members.tags.deleteAction')}
      />
    </View>
  );
}
