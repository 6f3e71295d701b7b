import { useState } from 'react';

/** The value or, while it is undefined, the last one. Its identity must last between renders. */
export function useHeld<Value>(value: Value | undefined): Value | undefined {
  const [held, setHeld] = useState(value);
  if (value !== undefined && value !== held) {
    setHeld(value);
  }
  return value ?? held;
}
