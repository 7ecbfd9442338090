import type { Messages } from '../ko';

export const sharing: Messages['sharing'] = {};
