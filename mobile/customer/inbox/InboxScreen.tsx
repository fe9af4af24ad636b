import type { InboxItem } from '@pipfold/domain/inbox/model';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { InboxRow } from '@/components/InboxRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { errorText } from '@/lib/api/errorText';
import { useOperation } from '@/lib/api/useOperation';
import { updateOwn } from '@/lib/data/updateOwn';
import { useNow } from '@/lib/data/useNow';
import { subjectOf } from '@/lib/notifications/subjectOf';
import { LeaveAndReset } from './LeaveAndReset';
import { NotificationPrompt } from './NotificationPrompt';
import { useInbox, useOfferOf } from './queries';
import { useUnreadCount } from './useUnreadCount';

function Item({ item, onOpen }: { item: InboxItem; onOpen: () => void }) {
  return (
    <>
      <InboxRow item={item} {...useOfferOf(item)} onPress={onOpen} />
      {item.kind === 'added' && <LeaveAndReset key={item.id} item={item} />}
    </>
  );
}

function MarkAllRead() {
  const { t } = useTranslation();
  const { mutate, isPending } = useOperation('inbox.markAllRead', {
    refreshes: false,
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });
  return (
    <IconButton
      icon={CheckCheck}
      label={t('inbox.markAllRead')}
      disabled={isPending}
      onPress={() => mutate({})}
    />
  );
}

/** Pips and reminders, newest first. Each opens what it is about. */
export function InboxScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  // A mark that fails leaves the item unread, which needs no message.
  const markRead = useMutation({
    mutationFn: (id: string) => updateOwn('notifications', id, { readAt: Math.round(now) }),
  });

  function open({ id, kind, refId, readAt }: InboxItem) {
    if (readAt === null) markRead.mutate(id);
    router.navigate(subjectOf({ kind, id: refId }));
  }

  return (
    <Screen
      root
      title={t('common.nav.inbox')}
      scroll={false}
      actions={hasUnread && <MarkAllRead />}
    >
      <PagedList
        grouped
        query={inbox}
        keyOf={(item) => item.id}
        itemType={(item) => item.kind}
        renderItem={(item) => <Item item={item} onOpen={() => open(item)} />}
        header={Boolean(inbox.data?.length) && <NotificationPrompt />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            action={{ label: t('inbox.empty.action'), onPress: () => router.navigate('/explore') }}
          />
        }
      />
    </Screen>
  );
}
