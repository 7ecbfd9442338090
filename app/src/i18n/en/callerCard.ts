import type { Messages } from '../ko';

export const callerCard: Messages['callerCard'] = {};
