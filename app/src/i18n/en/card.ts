import type { Messages } from '../ko';

export const card: Messages['card'] = {};
