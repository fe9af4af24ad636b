import type { Audience } from '@pipfold/domain/audiences/model';
import { seatId } from '@pipfold/domain/ids';
import { MEMBER_LIMITS, type MemberPage } from '@pipfold/domain/members/model';
import type { PageCursor } from '@pipfold/domain/paging';
import { SECOND } from '@pipfold/domain/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { callOperation } from '@/lib/api/callOperation';
import { queryKeys } from '@/lib/data/queryKeys';
import { useDoc } from '@/lib/data/useDoc';
import { useIsInView } from '@/lib/inView';
import { useOffice } from '@/lib/session/useOffice';
import { useChannelTags } from '../audiences/queries';

export const useMember = (userId: string) =>
  useDoc('members', seatId(useOffice().channel.id, userId), { live: true });

function combine({ pages }: { pages: MemberPage[] }) {
  const last = pages.at(-1);
  return {
    // An undone visit can move a member to a later page while the list is being scrolled.
    members: uniqBy(
      pages.flatMap((page) => page.members),
      (member) => member.id,
    ),
    count: pages[0]?.count ?? null,
    /** A search stopped before it had a page of matches. Going on is the person's choice. */
    isPaused: Boolean(last?.next && last.members.length < MEMBER_LIMITS.page),
  };
}

export function useMemberList(audience: Audience, search: string) {
  const input = { channelId: useOffice().channel.id, audience, search };
  // A rename goes on after its request has answered, so the list is read again when it ends.
  const retagging = useChannelTags().data?.retagging;

  return useInfiniteQuery({
    queryKey: queryKeys.operationPages('members.list', { ...input, retagging }),
    queryFn: ({ pageParam: after }) => callOperation('members.list', { ...input, after }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.next,
    select: combine,
    // An owner who is waiting for a first member should see them at once, and looking is cheap.
    staleTime: ({ state }) => (state.data?.pages[0]?.count === 0 ? 0 : 30 * SECOND),
    subscribed: useIsInView(),
  });
}

export type MemberListQuery = ReturnType<typeof useMemberList>;
