import { z } from 'zod';
import { useStoredState } from '../../services/storage/hooks';

const STORED = { key: 'callerCard', schema: z.object({ on: z.boolean() }), initial: { on: false } };

export function useCallerCardSetting(): [on: boolean, turn: (on: boolean) => void] {
  const [setting, store] = useStoredState(STORED);
  return [setting.on, (on) => store({ on })];
}
