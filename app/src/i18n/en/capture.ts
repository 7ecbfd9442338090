import type { Messages } from '../ko';

export const capture: Messages['capture'] = {};
