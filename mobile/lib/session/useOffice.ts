import type { Channel } from '@pipfold/domain/channels/model';
import { seatId } from '@pipfold/domain/ids';
import type { StaffRole } from '@pipfold/domain/staff/model';
import { createContext, use } from 'react';
import { useDoc } from '../data/useDoc';
import { useRoles } from './useRoles';
import { useSession } from './useSession';
import { useUserId } from './useUser';

/** The channel being worked on, and the user's place on its team. */
export interface Office {
  channel: Channel;
  role: StaffRole;
  isOwner: boolean;
}

export const OfficeContext = createContext<Office | null>(null);

export function useOffice() {
  const office = use(OfficeContext);
  if (!office) throw new Error('useOffice is only available under /office.');
  return office;
}

const KEPT_CURRENT = { live: true, offline: true };

/** The office of the current mode, else of the user's first role. `data` is null if there is none. */
export function useOfficeAccess() {
  const userId = useUserId();
  const roles = useRoles();
  const channelId = useSession((session) => session.channelId) ?? roles.data?.[0]?.channelId;
  // Read by id, because a role that was given a moment ago may not be in the list yet.
  const role = useDoc('staffRoles', channelId && seatId(channelId, userId), KEPT_CURRENT);
  const channel = useDoc('channels', channelId, KEPT_CURRENT);

  function office(): Office | null | undefined {
    if (!channelId) return roles.data && null;
    if (role.data === undefined || channel.data === undefined) return undefined;
    if (
      role.data &&
      role.data.role !== 'former' &&
      channel.data &&
      channel.data.status !== 'closing'
    ) {
      return { channel: channel.data, role: role.data, isOwner: role.data.role === 'owner' };
    }
    return role.isFetching ? undefined : null;
  }

  const queries = [roles, role, channel];
  return {
    data: office(),
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () =>
      Promise.all(queries.filter((query) => query.error).map((query) => query.refetch())),
  };
}
