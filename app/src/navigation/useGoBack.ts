import { usePathname, useRouter } from 'expo-router';
import type { Href } from 'expo-router';
import { useCallback } from 'react';
import { parentOf } from './parentOf';

/** Goes back; with no history, as after a reload or a deep link, up to the screen's parent. */
export function useGoBack(parent?: Href): () => void {
  const router = useRouter();
  const pathname = usePathname();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(parent ?? parentOf(pathname));
  }, [router, parent, pathname]);
}
