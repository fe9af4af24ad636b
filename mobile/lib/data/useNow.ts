import { MINUTE } from '@pipfold/domain/time';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { callOperation } from '../api/callOperation';

/** How far the server's clock is ahead of this phone's. */
const useSkew = create(() => 0);

export async function syncClock() {
  const asked = Date.now();
  // With no answer the last known skew stands.
  const serverTime = await callOperation('account.serverTime', {}).catch(() => null);
  if (serverTime === null) return;

  // The server read its clock at some point during the request. Within that, ours is taken as right.
  const answered = Date.now();
  const agrees = serverTime >= asked && serverTime <= answered;
  useSkew.setState(agrees ? 0 : serverTime - answered, true);
}

/** The server's time, refreshed `every` so many milliseconds. The phone's own clock may be wrong. */
export function useNow(every = MINUTE / 2) {
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), every);
    return () => clearInterval(timer);
  }, [every]);
  return phoneTime + useSkew();
}
