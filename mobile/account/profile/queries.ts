import { useDocs } from '@/lib/data/useDoc';
import { useRoles } from '@/lib/session/useRoles';

/** The channels that the user owns or works at, by name. */
export function useOwnChannels() {
  const roles = useRoles();
  const channelIds = roles.data?.map((role) => role.channelId);
  const channels = useDocs('channels', channelIds, { live: true, offline: true });
  const isOwner = (id: string) =>
    roles.data?.some(({ channelId, role }) => channelId === id && role === 'owner');

  return {
    ...(roles.data ? channels : { error: roles.error, refetch: roles.refetch }),
    data: channels.data
      ?.map((channel) => ({ ...channel, owned: Boolean(isOwner(channel.id)) }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  };
}
