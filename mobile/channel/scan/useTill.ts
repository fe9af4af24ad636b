import type { Guest } from '@pipfold/domain/counter/model';
import { readQr } from '@pipfold/domain/counter/qr';
import { SECOND } from '@pipfold/domain/time';
import { useIsMutating } from '@tanstack/react-query';
import { useReducer, useRef } from 'react';
import { useOffice } from '@/lib/session/useOffice';
import { guestAt, IDLE_TILL, nextTill, type RecentAction } from './till';
import { useRecentActions } from './useRecentActions';
import { useTillOperation } from './useTillOperation';

// After "Next customer", the last one's phone may still be in front of the camera.
const TIME_TO_STEP_AWAY = 1.5 * SECOND;

/** Who is at the till, and the ways in which the next customer arrives. */
export function useTill() {
  const channelId = useOffice().channel.id;
  const [till, report] = useReducer(nextTill, IDLE_TILL);
  const recent = useRecentActions(till.ofTurn);
  const busy = useIsMutating() > 0;
  const ignored = useRef({ code: '', until: 0 });

  const scan = useTillOperation('counter.scan', report, (scanned) => ({ kind: 'found', scanned }));
  const refresh = useTillOperation('counter.findMember', report, (guest) => ({
    kind: 'refreshed',
    guest,
  }));

  function next() {
    ignored.current.until = Date.now() + TIME_TO_STEP_AWAY;
    report({ kind: 'cleared' });
  }

  function see(code: string) {
    if (busy || (code === ignored.current.code && Date.now() < ignored.current.until)) return;
    ignored.current = { code, until: Infinity };
    report({ kind: 'cleared' });
    // Somebody else's QR code is none of our server's business.
    if (readQr(code)) scan.mutate({ channelId, code });
    else report({ kind: 'foreign' });
  }

  function greet(guest: Guest) {
    next();
    report({ kind: 'found', scanned: { kind: 'member', guest } });
  }

  function undone(action: RecentAction) {
    const { memberNo } = action;
    report({ kind: 'undone', action });
    recent.forget(action);
    if (guestAt(till)?.memberNo === memberNo) refresh.mutate({ channelId, memberNo });
  }

  return {
    till,
    earlier: recent.actions,
    report,
    busy,
    checking: scan.isPending,
    see,
    greet,
    next,
    undone,
  };
}
