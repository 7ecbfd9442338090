import { useCameraPermissions } from 'expo-camera';
import type { PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** `refused` may be asked for again; `blocked` can be changed only in the system's settings. */
export type CameraAccess = 'unknown' | 'granted' | 'refused' | 'blocked' | 'broken';

async function accessFrom(permission: () => Promise<PermissionResponse>): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain } = await permission();
    if (granted) return 'granted';
    return canAskAgain ? 'refused' : 'blocked';
  } catch {
    return 'broken';
  }
}

/** Asks for the camera on opening, and looks again on coming back from the system's settings. */
export function useCameraAccess(): { access: CameraAccess; ask(): void; markBroken(): void } {
  const [access, setAccess] = useState<CameraAccess>('unknown');
  // The hook's own first look has no way to report a failure.
  const [, request, look] = useCameraPermissions({ get: false });
  const ask = useCallback(() => {
    void accessFrom(look).then(async (known) => {
      setAccess(known);
      if (known === 'refused' || known === 'broken') setAccess(await accessFrom(request));
    });
  }, [look, request]);

  useEffect(() => {
    ask();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void accessFrom(look).then(setAccess);
    });
    return () => subscription.remove();
  }, [ask, look]);

  return { access, ask, markBroken: () => setAccess('broken') };
}
