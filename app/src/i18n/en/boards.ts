import type { Messages } from '../ko';

export const boards: Messages['boards'] = {};
