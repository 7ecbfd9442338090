import { nextToReview } from '../../services/captures/captures';
import { useCaptures } from './useCaptures';

/** Where a capture stands in the queue, and which one to review after it. */
export function useNextCapture(id: string): { nextId: string | null; position: number; total: number } {
  const captures = useCaptures().data ?? [];
  return {
    nextId: nextToReview(captures, id)?.id ?? null,
    position: captures.findIndex((capture) => capture.id === id) + 1,
    total: captures.length,
  };
}
