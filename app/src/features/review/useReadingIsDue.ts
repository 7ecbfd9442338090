import { useEffect, useState } from 'react';
import { isUnread } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { useHold } from '../captures/useHold';

const USUAL_WAIT_MS = 700;

/**
 * True for the moment in which a single shot is usually read. An empty form and the raw photo would only
 * flash by then, so they are drawn when the reading is late or held up.
 */
export function useReadingIsDue(capture: Capture): boolean {
  const { hold } = useHold();
  const [isDue, setIsDue] = useState(!capture.batchId);
  if (isDue && (hold || !isUnread(capture))) setIsDue(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(false), USUAL_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue;
}
