import type { ReactNode } from 'react';
import { CallerIndexUpkeep } from './features/callerCard/CallerIndexUpkeep';
import { PushListener } from './features/push/PushListener';
import { useServices } from './services/services';

/** What runs for a member behind every screen, where the entry point has handed it in. */
export function Upkeep(): ReactNode {
  const { push, callerCard } = useServices();
  return (
    <>
      {push && <PushListener channel={push} />}
      {callerCard && <CallerIndexUpkeep callerCard={callerCard} />}
    </>
  );
}
