import type { Messages } from '../ko';

export const admin: Messages['admin'] = {};
