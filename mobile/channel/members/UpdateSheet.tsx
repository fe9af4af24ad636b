import type { Member } from '@pipfold/domain/members/model';
import type { InputOf } from '@pipfold/domain/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { useOffice } from '@/lib/session/useOffice';

/** Such a sheet is open while it is mounted, so each opening starts afresh. */
export type UpdateSheetProps = {
  members: Pick<Member, 'userId' | 'displayName' | 'tags'>[];
  onClose: () => void;
  onSaved?: () => void;
};

type Props = UpdateSheetProps & {
  title: string;
  /** Null until there is something to save. */
  changes: Omit<InputOf<'members.update'>, 'channelId' | 'userIds'> | null;
  children: ReactNode;
};

/** A sheet that saves the same change to some members, and stays open if that fails. */
export function UpdateSheet({ members, onClose, onSaved, title, changes, children }: Props) {
  const { t } = useTranslation();
  const channelId = useOffice().channel.id;
  const userIds = members.map((member) => member.userId);
  const update = useOperation('members.update', {
    onSuccess({ count }) {
      toast(t('members.select.updated', { count }), { tone: 'success' });
      onClose();
      onSaved?.();
    },
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      footer={
        <Button
          label={t('common.save')}
          disabled={!changes}
          loading={update.isPending}
          onPress={() => update.mutate({ channelId, userIds, ...changes })}
          className="flex-1"
        />
      }
    >
      {children}
      {update.error && <Notice tone="danger" message={errorText(update.error)} />}
    </Sheet>
  );
}
