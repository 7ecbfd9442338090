import type { Messages } from '../ko';

export const addOns: Messages['addOns'] = {};
