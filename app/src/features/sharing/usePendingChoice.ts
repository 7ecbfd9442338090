import { useState } from 'react';

/** What is being chosen in a sheet and is not confirmed yet. It starts from `value` each time the sheet opens. */
export function usePendingChoice<Value>(open: boolean, value: Value): [Value, (value: Value) => void] {
  const [pending, setPending] = useState(value);
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setPending(value);
  }
  return [pending, setPending];
}
