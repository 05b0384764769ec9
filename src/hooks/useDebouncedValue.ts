import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns `value` once its identity has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) {
      return;
    }
    const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [debouncedValue, value]);
  return debouncedValue;
}
