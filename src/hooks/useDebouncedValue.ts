import { useEffect, useState } from 'react';

export function useDebouncedValue<Value>(
  value: Value,
  debounceDelayMs: number,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), debounceDelayMs);
    return () => clearTimeout(timer);
  }, [value, debounceDelayMs]);
  return debouncedValue;
}
