import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Screens stay mounted beneath others; this runs a stable `refresh` each time the user comes back to one. */
export function useRefreshOnFocus(refresh: () => unknown): void {
  const seen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (seen.current) refresh();
      seen.current = true;
    }, [refresh]),
  );
}
