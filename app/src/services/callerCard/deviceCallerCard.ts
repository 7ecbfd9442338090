import type { CallerCard } from './callerCard';

/** Only Android lets an app see who is calling. On iOS the saved contact's image and note do this job. */
export const deviceCallerCard = (): CallerCard | null => null;
