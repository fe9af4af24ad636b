import { DEFAULT_PREFERENCES, type Preferences } from '@pipfold/domain/account/model';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { errorText } from '../api/errorText';
import { updateOwn } from '../data/updateOwn';
import { useUser, useUserId } from './useUser';

type ChannelList = 'mutedChannelIds' | 'pinnedChannelIds';

/** The user's preferences. A change shows at once, and goes back with a Retry if it is not saved. */
export function usePreferences() {
  const userId = useUserId();
  const user = useUser();
  const save = useMutation({
    mutationFn: (changes: Partial<Preferences>) => updateOwn('users', userId, changes),
    onError(error, changes) {
      const action = { label: t('common.retry'), onPress: () => save.mutate(changes) };
      toast(errorText(error), { tone: 'danger', action });
    },
  });

  const awaitingListener = !save.isError && save.submittedAt > user.dataUpdatedAt;
  const preferences: Preferences = {
    ...DEFAULT_PREFERENCES,
    ...user.data,
    ...(awaitingListener && save.variables),
  };

  function setListed(list: ChannelList, channelId: string, listed: boolean) {
    const others = preferences[list].filter((id) => id !== channelId);
    save.mutate({ [list]: listed ? [...others, channelId] : others });
  }

  return {
    preferences,
    setNotifyEnabled: (notifyEnabled: boolean) => save.mutate({ notifyEnabled }),
    setMuted: (channelId: string, muted: boolean) => setListed('mutedChannelIds', channelId, muted),
    setPinned: (channelId: string, pinned: boolean) =>
      setListed('pinnedChannelIds', channelId, pinned),
  };
}
