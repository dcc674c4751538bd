import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `value` while the screen is focused, and its last such value while the screen is hidden.
 * Work that is memoised on the result therefore pauses until the user returns.
 */
export function useFocusedValue<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastFocusedValue, setLastFocusedValue] = useState(value);
  if (isFocused && value !== lastFocusedValue) {
    setLastFocusedValue(value);
  }
  return isFocused ? value : lastFocusedValue;
}
