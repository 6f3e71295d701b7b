import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** The value as it was at the last pause in typing. */
export function useDebounced<Value>(value: Value, delay = TYPING_PAUSE): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
