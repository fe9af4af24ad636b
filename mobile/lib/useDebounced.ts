import { useEffect, useState } from 'react';

/** `value` once it has stopped changing, so that typing does not send a request for each key. */
export function useDebounced<Value extends string | undefined>(value: Value, wait = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), wait);
    return () => clearTimeout(timer);
  }, [value, wait]);
  return settled;
}
