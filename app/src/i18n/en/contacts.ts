import type { Messages } from '../ko';

export const contacts: Messages['contacts'] = {};
