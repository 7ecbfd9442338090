import type { Messages } from '../ko';

export const myCard: Messages['myCard'] = {};
